import { type Library, rankOf } from '@respite/core/catalog/library';
import { hasTraits } from '@respite/core/catalog/need';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Paged } from '../../components/catalog/Paged';
import { SessionRow } from '../../components/catalog/SessionRow';
import { TraitChips } from '../../components/catalog/TraitChips';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { usePractice } from '../../hooks/usePractice';

export function FittingClasses({ library }: { library: Library }): ReactNode {
  const { t } = useTranslation('catalog');
  const { completedIds, traits } = usePractice();
  const classes = library.sessions
    .filter((session) => session.category === 'yoga' && hasTraits(session, traits))
    .sort((a, b) => rankOf(a.level) - rankOf(b.level));
  return (
    <Section title={t('yoga.allClasses')}>
      <TraitChips />
      {classes.length === 0 ? (
        <Notice tone="secondary" message={t('yoga.noneFits')} />
      ) : (
        <Text variant="caption" color="secondary" role="status">
          {t('classes', { count: classes.length })}
        </Text>
      )}
      <Paged items={classes}>
        {(shown) =>
          shown.map((session) => (
            <SessionRow key={session.id} session={session} done={completedIds.has(session.id)} />
          ))
        }
      </Paged>
    </Section>
  );
}
