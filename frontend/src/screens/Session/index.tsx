import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DifficultyFeedback } from '../../components/catalog/AfterClass';
import { Missing } from '../../components/catalog/CatalogView';
import { DetailPanel } from '../../components/catalog/DetailPanel';
import { ExpertCard } from '../../components/catalog/ExpertCard';
import { dotted, lengthOf } from '../../components/catalog/wording';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { DownloadButton } from '../../components/player/DownloadButton';
import { Screen } from '../../components/Screen';
import { usePlay } from '../../hooks/usePlay';
import { usePractice } from '../../hooks/usePractice';
import { useParams } from '../../navigation/navigate';
import { useCatalog } from '../../services/catalog';
import { FactsCard } from './FactsCard';
import { FavouriteButton } from './FavouriteButton';
import { PartOf } from './PartOf';
import { PoseList } from './PoseList';

export default function Session(): ReactNode {
  const { t } = useTranslation('catalog');
  const { sessionId } = useParams<'Session'>();
  const library = useCatalog().data;
  const done = usePractice().completedIds.has(sessionId);
  const session = library?.sessionById.get(sessionId);
  const play = usePlay(session);
  if (!library || !session) return <Missing />;
  return (
    <Screen
      subtitle={dotted(t(`category.${session.category}`), session.topic)}
      right={<FavouriteButton sessionId={sessionId} />}
      footer={
        <Button icon="play" label={t(done ? 'playAgain' : 'play')} onPress={() => play(session)} />
      }
    >
      <DetailPanel item={session} title={session.title} description={session.description}>
        {done && <Pill tone="success" icon="check-circle" label={t('completed')} />}
        <Pill icon="clock-outline" label={lengthOf(t, session)} />
        {session.level && <Pill icon="stairs" label={t(`level.${session.level}`)} />}
      </DetailPanel>
      <FactsCard session={session} />
      {session.notice && <Notice tone="secondary" message={session.notice} />}
      <DownloadButton sessions={[session]} />
      {done && <DifficultyFeedback session={session} />}
      <PoseList session={session} />
      <PartOf library={library} session={session} />
      <ExpertCard expert={library.expertById.get(session.expertId)} />
    </Screen>
  );
}
