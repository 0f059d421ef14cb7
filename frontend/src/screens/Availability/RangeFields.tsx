import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { MomentPicker } from '../../device/MomentPicker';
import type { Range } from './hours';

interface Props {
  range: Range;
  onChange: (range: Range) => void;
}

export function RangeFields({ range, onChange, children }: PropsWithChildren<Props>): ReactNode {
  const { t } = useTranslation('psychologist');
  return (
    <Row align="flex-end" gap="xs">
      <Row gap="sm" wrap style={{ flex: 1 }}>
        {(['from', 'to'] as const).map((end) => (
          <Column key={end} gap="xs" style={{ flexGrow: 1 }}>
            <Text variant="chip" color="secondary" aria-hidden>
              {t(`window.${end}`)}
            </Text>
            <MomentPicker
              mode="time"
              label={t(`window.${end}`)}
              value={range[end]}
              onChange={(time) => onChange({ from: range.from, to: range.to, [end]: time })}
            />
          </Column>
        ))}
      </Row>
      {children}
    </Row>
  );
}
