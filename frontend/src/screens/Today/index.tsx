import { useEffect, type ReactNode } from 'react';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useRecommendation } from '../../hooks/useRecommendation';
import { replace } from '../../navigation/navigate';
import { useCatalog } from '../../services/catalog';

/** Where the daily reminder leads. The class is only chosen on the day, so this passes on to it. */
export default function TodayScreen(): ReactNode {
  const catalog = useCatalog();
  const sessionId = useRecommendation()?.session.id;
  const nothingToPlay = catalog.data?.sessions.length === 0;
  useEffect(() => {
    if (sessionId) replace('Session', { sessionId });
    else if (nothingToPlay) replace('Home');
  }, [sessionId, nothingToPlay]);
  return (
    <Screen>
      <QueryView query={catalog}>{() => <Skeleton height={220} />}</QueryView>
    </Screen>
  );
}
