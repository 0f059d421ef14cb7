import { TRAITS } from '@respite/core/catalog/vocabulary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../store';
import { traitsChosen } from '../../store/catalog';
import { ChipGroup } from './ChipGroup';
import { TRAIT_ICONS } from './wording';

export function TraitChips(): ReactNode {
  const { t } = useTranslation('catalog');
  const dispatch = useAppDispatch();
  return (
    <ChipGroup
      label={t('need.limits')}
      values={TRAITS}
      labelOf={(trait) => t(`trait.${trait}`)}
      iconOf={(trait) => TRAIT_ICONS[trait]}
      chosen={useAppSelector((state) => state.catalog.traits)}
      onChange={(traits) => dispatch(traitsChosen(traits))}
    />
  );
}
