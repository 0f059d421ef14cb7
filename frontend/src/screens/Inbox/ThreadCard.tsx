import type { Conversation } from '@respite/core/chat/chat-api';
import { formatDistanceToNow } from 'date-fns/formatDistanceToNow';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { navigate } from '../../navigation/navigate';

function useStanding({ status, waitingSince, lastMessageAt }: Conversation): string {
  const { t } = useTranslation('chat');
  if (waitingSince) return t('inbox.waiting', { span: formatDistanceToNow(waitingSince) });
  if (status === 'closed') return t('closed');
  return lastMessageAt
    ? t('inbox.answered', { span: formatDistanceToNow(lastMessageAt) })
    : t('inbox.silent');
}

/** It shows none of what was said, since an inbox may be open on a desk. */
export function ThreadCard({ thread }: { thread: Conversation }): ReactNode {
  const { t } = useTranslation('chat');
  const standing = useStanding(thread);
  const { id, name, unread, waitingSince } = thread;
  return (
    <Card onPress={() => navigate('Conversation', { conversationId: id })}>
      <Row>
        <Avatar name={name ?? ''} />
        <Column gap="none" grow>
          <Text variant="h4" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="small" color={waitingSince ? 'warning' : 'secondary'}>
            {standing}
          </Text>
        </Column>
        <Column>{unread > 0 && <Pill label={t('inbox.unread', { count: unread })} />}</Column>
      </Row>
    </Card>
  );
}
