import type { ReactNode } from 'react';
import { space } from '../../theme';
import { Chip } from '../Chip';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

interface Props<Value> {
  label: string;
  values: readonly Value[];
  labelOf: (value: Value) => string;
  chosen: Value[];
  onChange: (chosen: Value[]) => void;
}

/** A form field in which any number of chips can be chosen. */
export function ChipChoices<Value extends string | number>(field: Props<Value>): ReactNode {
  const { label, values, labelOf, chosen, onChange } = field;
  const toggle = (value: Value) =>
    onChange(chosen.includes(value) ? chosen.filter((one) => one !== value) : [...chosen, value]);
  return (
    <Column gap="xs" role="group" aria-label={label}>
      <Text variant="chip" color="secondary">
        {label}
      </Text>
      <Row wrap gap="none" style={{ columnGap: space.sm }}>
        {values.map((value) => (
          <Chip
            key={value}
            label={labelOf(value)}
            selected={chosen.includes(value)}
            onPress={() => toggle(value)}
          />
        ))}
      </Row>
    </Column>
  );
}
