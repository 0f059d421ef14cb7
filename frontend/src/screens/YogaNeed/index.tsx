import { matchNeed } from '@respite/core/catalog/need';
import { levelOf } from '@respite/core/catalog/next-class';
import { type Area, AREAS, type Level, LEVELS } from '@respite/core/catalog/vocabulary';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CatalogView } from '../../components/catalog/CatalogView';
import { ChipGroup } from '../../components/catalog/ChipGroup';
import { TraitChips } from '../../components/catalog/TraitChips';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { usePractice } from '../../hooks/usePractice';
import { useCatalog } from '../../services/catalog';
import { BodyMap } from './BodyMap';
import { MatchCard } from './MatchCard';

const MINUTES = [5, 10, 20, Infinity];

function Question({ text, children }: PropsWithChildren<{ text: string }>): ReactNode {
  return (
    <Column gap="sm">
      <Text variant="h4" heading={2}>
        {text}
      </Text>
      {children}
    </Column>
  );
}

export default function YogaNeed(): ReactNode {
  const { t } = useTranslation('catalog');
  const library = useCatalog().data;
  const practice = usePractice();
  const { traits } = practice;
  const [areas, setAreas] = useState<Area[]>([]);
  const [minutes, setMinutes] = useState(10);
  const [chosenLevel, setLevel] = useState<Level>();
  const level = chosenLevel ?? (library ? levelOf(library, practice, 'yoga') : 'beginner');
  const match = library && matchNeed(library, { areas, minutes, level, traits }, practice);
  return (
    <Screen title={t('need.title')} footer={library?.themes[0] && <MatchCard match={match} />}>
      <CatalogView>
        {() => (
          <Column gap="lg">
            <Question text={t('need.where')}>
              <Row gap="lg">
                <BodyMap areas={areas} />
                <Column grow>
                  <ChipGroup
                    label={t('need.where')}
                    values={AREAS}
                    labelOf={(area) => t(`area.${area}`)}
                    chosen={areas}
                    onChange={setAreas}
                  />
                </Column>
              </Row>
            </Question>
            <Question text={t('need.time')}>
              <Segments
                label={t('need.time')}
                options={MINUTES.map((count) => ({
                  value: count,
                  label: count === Infinity ? t('need.anyTime') : t('minutes', { count }),
                }))}
                value={minutes}
                onChange={setMinutes}
              />
            </Question>
            <Question text={t('need.level')}>
              <ChipGroup
                single
                label={t('need.level')}
                values={LEVELS}
                labelOf={(each) => t(`level.${each}`)}
                chosen={[level]}
                onChange={(chosen) => setLevel(chosen.at(-1) ?? level)}
              />
            </Question>
            <Question text={t('need.limits')}>
              <TraitChips />
            </Question>
          </Column>
        )}
      </CatalogView>
    </Screen>
  );
}
