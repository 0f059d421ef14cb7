import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HealthNotice } from '../../components/challenge/HealthNotice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useParams } from '../../navigation/navigate';
import { useChallenge } from '../../services/challenges';
import { syncHealthNow } from '../../services/healthSync';
import { ChallengePanel } from './ChallengePanel';
import { ContributionCard } from './ContributionCard';
import { JoinAction } from './JoinAction';
import { Leaderboard } from './Leaderboard';

export default function ChallengeScreen(): ReactNode {
  const { t } = useTranslation('challenges');
  const query = useChallenge(useParams<'Challenge'>().challengeId);
  const { data } = query;
  return (
    <Screen
      title={t('title')}
      onRefresh={() => Promise.all([query.refetch(), syncHealthNow()])}
      footer={data && !data.joined && data.phase !== 'ended' && <JoinAction challenge={data} />}
    >
      <QueryView
        query={query}
        skeleton={[170, 112, 180].map((height) => (
          <Skeleton key={height} height={height} />
        ))}
      >
        {(challenge) => (
          <>
            <ChallengePanel challenge={challenge} />
            {challenge.joined && challenge.phase !== 'upcoming' && (
              <ContributionCard challenge={challenge} />
            )}
            {challenge.joined && challenge.phase !== 'ended' && <HealthNotice />}
            {challenge.phase !== 'upcoming' && <Leaderboard challenge={challenge} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
