import type { ReactNode } from 'react';
import { Chip } from '../Chip';
import type { IconName } from '../Icon';
import { Row } from '../Stack';

interface Props<Value> {
  label: string;
  values: readonly Value[];
  labelOf: (value: Value) => string;
  iconOf?: (value: Value) => IconName;
  chosen: readonly Value[];
  /** The value just pressed comes last, unless it was taken off. */
  onChange: (chosen: Value[]) => void;
}

export function ChipGroup<Value extends string>({
  label,
  values,
  labelOf,
  iconOf,
  chosen,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <Row wrap gap="sm" role="group" aria-label={label} style={{ rowGap: 0 }}>
      {values.map((value) => {
        const selected = chosen.includes(value);
        return (
          <Chip
            key={value}
            label={labelOf(value)}
            icon={iconOf?.(value)}
            selected={selected}
            onPress={() =>
              onChange(selected ? chosen.filter((each) => each !== value) : [...chosen, value])
            }
          />
        );
      })}
    </Row>
  );
}
