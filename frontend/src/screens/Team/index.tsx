import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useChallenges } from '../../services/challenges';
import { syncHealthNow } from '../../services/healthSync';
import { ChallengeList } from './ChallengeList';

export default function TeamScreen(): ReactNode {
  const { t } = useTranslation();
  const challenges = useChallenges();
  return (
    <Screen
      title={t('tabs.Team')}
      onRefresh={() => Promise.all([challenges.refetch(), syncHealthNow()])}
    >
      <QueryView
        query={challenges}
        skeleton={[0, 1].map((row) => (
          <Skeleton key={row} height={132} />
        ))}
      >
        {(items) => <ChallengeList challenges={items} />}
      </QueryView>
    </Screen>
  );
}
