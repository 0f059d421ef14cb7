import { LANGUAGES, SPECIALTIES, type Psychologist } from '@respite/core/booking/psychologist-api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Filters } from '../../components/booking/choices';
import { ChoiceStrip } from '../../components/booking/ChoiceStrip';
import { Chip } from '../../components/Chip';
import { Column } from '../../components/Stack';
import { space } from '../../theme';

interface LineProps<Value> {
  label: string;
  anyLabel: string;
  values: Value[];
  labelOf: (value: Value) => string;
  chosen: Value | undefined;
  onChoose: (value: Value | undefined) => void;
}

function Line<Value extends string>(line: LineProps<Value>): ReactNode {
  const { label, anyLabel, values, labelOf, chosen, onChoose } = line;
  if (values.length < 2 && !chosen) return null;
  return (
    <ChoiceStrip label={label} style={{ columnGap: space.sm }}>
      {[undefined, ...values].map((value) => (
        <Chip
          key={value ?? ''}
          role="radio"
          label={value ? labelOf(value) : anyLabel}
          selected={value === chosen}
          onPress={() => onChoose(value)}
        />
      ))}
    </ChoiceStrip>
  );
}

interface Props {
  all: Psychologist[];
  filters: Filters;
  onChange: (filters: Filters) => void;
}

/** Offers only what at least one psychologist has. */
export function FilterChips({ all, filters, onChange }: Props): ReactNode {
  const { t } = useTranslation('booking');
  return (
    <Column gap="xs">
      <Line
        label={t('directory.topic')}
        anyLabel={t('directory.anyTopic')}
        values={SPECIALTIES.filter((one) => all.some((p) => p.specialties.includes(one)))}
        labelOf={(specialty) => t(`specialties.${specialty}`)}
        chosen={filters.specialty}
        onChoose={(specialty) => onChange({ ...filters, specialty })}
      />
      <Line
        label={t('directory.language')}
        anyLabel={t('directory.anyLanguage')}
        values={LANGUAGES.filter((one) => all.some((p) => p.languages.includes(one)))}
        labelOf={(language) => t(`languages.${language}`)}
        chosen={filters.language}
        onChoose={(language) => onChange({ ...filters, language })}
      />
    </Column>
  );
}
