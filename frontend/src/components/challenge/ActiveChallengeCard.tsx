import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChallenges } from '../../services/challenges';
import { Section } from '../Section';
import { ChallengeCard } from './ChallengeCard';

export function ActiveChallengeCard(): ReactNode {
  const { t } = useTranslation('challenges');
  const active = useChallenges().data?.filter(({ phase }) => phase === 'active') ?? [];
  const challenge = active.find(({ joined }) => joined) ?? active[0];
  if (!challenge) return null;
  return (
    <Section title={t('title')}>
      <ChallengeCard challenge={challenge} />
    </Section>
  );
}
