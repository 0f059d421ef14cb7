import { format, parseISO } from 'date-fns';
import type { ReactNode } from 'react';
import { Row } from '../Stack';
import { Text } from '../Text';
import { weekOf } from './weeks';

/** Hidden from screen readers, since each day's cell names its weekday. */
export function WeekdayNames(): ReactNode {
  return (
    <Row gap="none" aria-hidden>
      {weekOf(new Date()).map((date) => (
        <Text
          key={date}
          variant="caption"
          color="secondary"
          center
          maxFontSizeMultiplier={1.2}
          style={{ flex: 1 }}
        >
          {format(parseISO(date), 'EEEEE')}
        </Text>
      ))}
    </Row>
  );
}
