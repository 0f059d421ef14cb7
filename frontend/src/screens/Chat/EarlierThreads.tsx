import type { Conversation } from '@respite/core/chat/chat-api';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { navigate } from '../../navigation/navigate';

/** Threads with therapists who have left. */
export function EarlierThreads({ threads }: { threads: Conversation[] }): ReactNode {
  const { t } = useTranslation('chat');
  return threads.map(
    ({ id, lastMessageAt }) =>
      lastMessageAt && (
        <Button
          key={id}
          variant="text"
          icon="history"
          label={t('earlierThread', { date: format(lastMessageAt, 'd MMM yyyy') })}
          onPress={() => navigate('Conversation', { conversationId: id })}
        />
      ),
  );
}
