import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CareGate } from '../../components/care/CareGate';
import { Composer } from '../../components/chat/Composer';
import { MessageList } from '../../components/chat/MessageList';
import { usePresence } from '../../components/chat/useAttention';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useParams } from '../../navigation/navigate';
import { useUser } from '../../services/account';
import { useConversation } from '../../services/chat/queries';
import { CloseButton } from './CloseButton';

/** A therapist's thread with one member, or a member's with a therapist who has left. */
export default function Conversation(): ReactNode {
  const { t } = useTranslation('chat');
  const { conversationId } = useParams<'Conversation'>();
  const answers = useUser().role === 'therapist';
  const query = useConversation(conversationId);
  const ended = query.data?.therapistId === null;
  const here = usePresence(query.data && !ended ? conversationId : undefined);
  const status = answers ? query.data?.status : undefined;
  return (
    <Screen
      scroll={!query.data}
      title={query.data?.name ?? t(ended ? 'formerTherapist' : 'conversation')}
      subtitle={status === 'closed' ? t('closed') : here ? t('here') : undefined}
      right={status === 'open' && <CloseButton conversationId={conversationId} />}
      offlineNotice={t('offline')}
      footer={
        query.data &&
        (ended ? (
          <Notice message={t('therapistLeft')} />
        ) : (
          <Composer conversationId={conversationId} />
        ))
      }
    >
      <CareGate>
        <QueryView query={query}>{(thread) => <MessageList conversation={thread} />}</QueryView>
      </CareGate>
    </Screen>
  );
}
