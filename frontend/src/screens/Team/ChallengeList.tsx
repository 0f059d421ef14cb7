import type { MemberChallenge } from '@respite/core/challenges/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChallengeCard } from '../../components/challenge/ChallengeCard';
import { HealthNotice } from '../../components/challenge/HealthNotice';
import { EmptyState } from '../../components/EmptyState';
import { Section } from '../../components/Section';

const ORDER = ['active', 'upcoming', 'ended'] as const;

export function ChallengeList({ challenges }: { challenges: MemberChallenge[] }): ReactNode {
  const { t } = useTranslation('challenges');
  const active = challenges.filter(({ phase }) => phase === 'active');
  return (
    <>
      {challenges.every(({ phase }) => phase === 'ended') && (
        <EmptyState icon="account-group-outline" title={t('empty')} message={t('emptyHint')} />
      )}
      {active.some(({ joined }) => joined) && <HealthNotice />}
      {ORDER.map((phase) => {
        const cards = challenges
          .filter((challenge) => challenge.phase === phase)
          .map((challenge) => <ChallengeCard key={challenge.id} challenge={challenge} />);
        return (
          cards.length > 0 && (
            <Section key={phase} title={t(`sections.${phase}`)}>
              {phase === 'upcoming' ? cards.reverse() : cards}
            </Section>
          )
        );
      })}
    </>
  );
}
