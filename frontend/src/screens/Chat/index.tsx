import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CareGate } from '../../components/care/CareGate';
import { Composer } from '../../components/chat/Composer';
import { MessageList } from '../../components/chat/MessageList';
import { usePresence } from '../../components/chat/useAttention';
import { EmergencyBanner } from '../../components/emergency/EmergencyBanner';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { navigate } from '../../navigation/navigate';
import { useUser } from '../../services/account';
import { useConversations } from '../../services/chat/queries';
import { store } from '../../store';
import { draftMovedTo } from '../../store/chat';
import { space } from '../../theme';
import { EarlierThreads } from './EarlierThreads';
import { useReplyHoursLine } from './useReplyHoursLine';

/** A member's thread with their therapist. */
export default function Chat(): ReactNode {
  const { t } = useTranslation('chat');
  const { careSealed } = useUser();
  const query = useConversations();
  const threads = (!careSealed && query.data) || [];
  const thread = threads.find(({ therapistId }) => therapistId);
  const threadId = thread?.id;
  useEffect(() => {
    if (threadId) store.dispatch(draftMovedTo(threadId));
  }, [threadId]);
  const here = usePresence(threadId);
  const replyHours = useReplyHoursLine(thread?.replyWindows);
  const book = { label: t('noTherapist.action'), onPress: () => navigate('Psychologists') };
  return (
    <Screen
      scroll={!thread}
      title={thread?.name ? t('namedTitle', { name: thread.name }) : t('title')}
      subtitle={here ? t('here') : replyHours}
      offlineNotice={t('offline')}
      footer={thread && <Composer conversationId={thread.id} />}
    >
      <Column gap="xs" style={thread && { paddingHorizontal: space.lg, paddingBottom: space.xs }}>
        <EmergencyBanner />
        <EarlierThreads threads={threads.filter((each) => each !== thread)} />
      </Column>
      <CareGate>
        <QueryView query={query}>
          {() =>
            thread ? (
              <MessageList conversation={thread} />
            ) : (
              <EmptyState
                icon="account-clock-outline"
                title={t('noTherapist.title')}
                message={t('noTherapist.message')}
                action={book}
              />
            )
          }
        </QueryView>
      </CareGate>
    </Screen>
  );
}
