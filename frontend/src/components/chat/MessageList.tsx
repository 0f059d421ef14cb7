import type { Conversation } from '@respite/core/chat/chat-api';
import { chatEvents, type Message } from '@respite/core/chat/message';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isToday } from 'date-fns/isToday';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { useUser } from '../../services/account';
import { useMessages } from '../../services/chat/queries';
import { useSocketEvent } from '../../services/socket';
import { useAppSelector } from '../../store';
import type { Unsent } from '../../store/chat';
import { space } from '../../theme';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { QueryView } from '../QueryView';
import { Text } from '../Text';
import { SentBubble, UnsentBubble } from './Bubble';
import { useMarkRead } from './useAttention';

/** A member's refused messages follow them to their new thread, from where they can be resent. */
function useUnsent({ id, therapistId }: Conversation, stored: Message[]): Unsent[] {
  const { role } = useUser();
  const outbox = useAppSelector((state) => state.chat.outbox);
  const belongs = (unsent: Unsent) =>
    role === 'member' ? therapistId !== null : unsent.conversationId === id;
  return outbox
    .filter(
      (unsent) => belongs(unsent) && !stored.some(({ clientId }) => clientId === unsent.clientId),
    )
    .reverse();
}

export function MessageList({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation('chat');
  const user = useUser();
  const { messages, history } = useMessages(conversation.id);
  const unsent = useUnsent(conversation, messages);
  const name = conversation.name ?? t('formerTherapist');
  useMarkRead(
    conversation.id,
    history.data && messages.find(({ senderId }) => senderId !== user.id)?.seq,
  );

  useSocketEvent(chatEvents.new, ({ conversationId, senderId }) => {
    // It leaves the text unread, since a screen reader can be overheard.
    if (conversationId === conversation.id && senderId !== user.id) {
      AccessibilityInfo.announceForAccessibility(t('arrived', { name }));
    }
  });

  const rows = [...unsent, ...messages];
  if (rows.length === 0) {
    const audience = user.role === 'member' ? 'member' : 'therapist';
    return (
      <ScrollView tabIndex={0} contentContainerStyle={styles.empty}>
        <QueryView query={history}>
          {() => (
            <EmptyState
              icon="message-text-outline"
              title={t(`empty.${audience}.title`)}
              message={t(`empty.${audience}.message`, { name })}
            />
          )}
        </QueryView>
      </ScrollView>
    );
  }

  function renderRow({ item, index }: { item: Unsent | Message; index: number }) {
    if (!('seq' in item)) return <UnsentBubble unsent={item} conversationId={conversation.id} />;
    const before = messages[index - unsent.length + 1];
    const { createdAt } = item;
    return (
      <View>
        {!(before && isSameDay(before.createdAt, createdAt)) && (
          <Text variant="micro" color="secondary" center style={styles.day}>
            {isToday(createdAt) ? t('today') : format(createdAt, 'EEEE d MMMM')}
          </Text>
        )}
        <SentBubble message={item} author={item.senderId === user.id ? undefined : name} />
      </View>
    );
  }

  const loadEarlier = () => void history.fetchNextPage({ cancelRefetch: false });
  return (
    <FlatList
      inverted
      role="log"
      aria-label={t('messages')}
      tabIndex={0}
      data={rows}
      keyExtractor={(row) => ('seq' in row ? row.id : row.clientId)}
      renderItem={renderRow}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      onEndReached={history.hasNextPage ? loadEarlier : undefined}
      ListFooterComponent={
        history.hasNextPage ? (
          <Button
            variant="text"
            label={t('earlierMessages')}
            busy={history.isFetchingNextPage}
            onPress={loadEarlier}
          />
        ) : history.isPending && !history.isPaused ? undefined : (
          <QueryView query={history}>{() => null}</QueryView>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, padding: space.lg },
  list: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  day: { marginTop: space.lg, marginBottom: space.sm },
});
