import { type Length, LENGTHS } from '@respite/core/catalog/filters';
import type { Listing } from '@respite/core/catalog/search';
import { LEVELS } from '@respite/core/catalog/vocabulary';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/Button';
import { ChipGroup } from '../../components/catalog/ChipGroup';
import { Sheet } from '../../components/Sheet';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { radius } from '../../theme';
import { labelsIn, type Selection } from './rows';

const FIELDS = ['length', 'level', 'objective', 'topic'] as const;
type Field = (typeof FIELDS)[number];
const MAX_CHIPS = 40;

interface Props {
  pool: Listing[];
  /** How many listings the selection leaves. */
  count: number;
  selection: Selection;
  onChange: (selection: Selection) => void;
}

function FilterGroups({ pool, selection, onChange }: Omit<Props, 'count'>): ReactNode {
  const { t } = useTranslation('catalog');
  function group<Name extends Field, Value extends Selection[Name] & string>(
    field: Name,
    offered: readonly Value[],
    labelOf: (value: Value) => string = String,
  ): ReactNode {
    const chosen = selection[field] ? [selection[field] as Value] : [];
    const values = [...new Set([...offered.slice(0, MAX_CHIPS), ...chosen])];
    if (values.length === 0) return null;
    return (
      <Column gap="xs">
        <Text variant="label" heading={3}>
          {t(`explore.${field as Field}`)}
        </Text>
        <ChipGroup
          label={t(`explore.${field as Field}`)}
          values={values}
          labelOf={labelOf}
          chosen={chosen}
          onChange={(next) => onChange({ ...selection, [field]: next.at(-1) })}
        />
        {offered.length > MAX_CHIPS && (
          <Text variant="caption" color="secondary">
            {t('explore.moreTopics')}
          </Text>
        )}
      </Column>
    );
  }
  return (
    <>
      {group('length', Object.keys(LENGTHS) as Length[], (length) =>
        t(`explore.lengths.${length}`),
      )}
      {group('level', LEVELS, (level) => t(`level.${level}`))}
      {group('objective', labelsIn(pool, 'objective', selection))}
      {group('topic', labelsIn(pool, 'topic', selection))}
    </>
  );
}

export function FilterButton({ count, ...filters }: Props): ReactNode {
  const { t } = useTranslation('catalog');
  const [open, setOpen] = useState(false);
  const { category, favourites } = filters.selection;
  const active = FIELDS.filter((field) => filters.selection[field]).length;
  const footer = (
    <>
      <Button label={t('explore.show', { count })} onPress={() => setOpen(false)} />
      <Button
        variant="text"
        label={t('explore.clearFilters')}
        disabled={active === 0}
        onPress={() => filters.onChange({ category, favourites })}
      />
    </>
  );
  return (
    <>
      <IconButton
        icon="tune-variant"
        size={48}
        label={active > 0 ? t('explore.filtersOn', { count: active }) : t('explore.filters')}
        color={active > 0 ? 'onBrand' : 'text'}
        fill={active > 0 ? 'brand' : undefined}
        style={{ borderRadius: radius.field }}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        onClose={() => setOpen(false)}
        title={t('explore.filters')}
        footer={footer}
      >
        <FilterGroups {...filters} />
      </Sheet>
    </>
  );
}
