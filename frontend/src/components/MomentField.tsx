import type { ReactNode } from 'react';
import { MomentPicker } from '../device/MomentPicker';
import type { MomentPickerProps } from '../device/MomentPicker.types';
import { Row } from './Stack';
import { Text } from './Text';

/** A label, with the platform's own time or date picker beside it. */
export function MomentField(picker: MomentPickerProps): ReactNode {
  return (
    <Row justify="space-between" wrap>
      <Text variant="label" aria-hidden>
        {picker.label}
      </Text>
      <MomentPicker {...picker} />
    </Row>
  );
}
