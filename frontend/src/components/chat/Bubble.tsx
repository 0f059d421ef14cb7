import type { Message } from '@respite/core/chat/message';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatTime } from '../../device/locale';
import { voice } from '../../device/voice';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { dequeue, enqueue } from '../../services/chat/outbox';
import { fetchClip } from '../../services/chat/queries';
import { useSocketConnected } from '../../services/socket';
import type { Unsent } from '../../store/chat';
import { makeStyles, radius, space } from '../../theme';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { VoiceClip } from './VoiceClip';

interface BubbleProps {
  content: Pick<Message, 'body' | 'durationSec'>;
  look: 'mine' | 'theirs' | 'unsent';
  loadClip: () => Promise<ArrayBuffer>;
}

/** `children` go beneath it. */
function Bubble({ content, look, loadClip, children }: PropsWithChildren<BubbleProps>): ReactNode {
  const styles = useStyles();
  const ink = look === 'mine' ? 'onBrand' : 'text';
  return (
    <Column gap="xs" align={look === 'theirs' ? 'flex-start' : 'flex-end'} style={styles.row}>
      <View style={[styles.bubble, styles[look]]}>
        {content.durationSec ? (
          <VoiceClip durationSec={content.durationSec} load={loadClip} ink={ink} />
        ) : (
          <Text selectable color={ink}>
            {content.body}
          </Text>
        )}
      </View>
      {children}
    </Column>
  );
}

/** Without an author it is one's own. */
export function SentBubble({ message, author }: { message: Message; author?: string }): ReactNode {
  const { t } = useTranslation('chat');
  const time = formatTime(message.createdAt);
  return (
    <Bubble
      content={message}
      look={author ? 'theirs' : 'mine'}
      loadClip={() => fetchClip(message.id)}
    >
      <Text variant="caption" color="secondary">
        {author ? t('receivedAt', { author, time }) : t('sentAt', { time })}
      </Text>
    </Bubble>
  );
}

export function UnsentBubble({
  unsent,
  conversationId,
}: {
  unsent: Unsent;
  conversationId: string;
}): ReactNode {
  const { t } = useTranslation('chat');
  const connected = useSocketConnected();
  const { refusal, ...content } = unsent;
  useAnnouncement(refusal && t('refused', { refusal }));
  return (
    <Bubble content={content} look="unsent" loadClip={() => voice.read(unsent.clientId)}>
      {refusal ? (
        <>
          <Text variant="caption" color="error" role="alert" style={{ textAlign: 'right' }}>
            {t('refused', { refusal })}
          </Text>
          <Row gap="none">
            <Button variant="dangerText" label={t('delete')} onPress={() => dequeue(unsent)} />
            <Button
              variant="text"
              label={t('sendAgain')}
              onPress={() => enqueue({ ...content, conversationId })}
            />
          </Row>
        </>
      ) : (
        <Row gap="xs">
          <Icon name="clock-outline" size={14} color="secondary" />
          <Text variant="caption" color="secondary">
            {t(connected ? 'sending' : 'unsent')}
          </Text>
        </Row>
      )}
    </Bubble>
  );
}

const useStyles = makeStyles(({ colors, tints, shadows }) => ({
  row: { paddingVertical: 6 },
  bubble: {
    maxWidth: '84%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.cover,
  },
  mine: { backgroundColor: colors.brand, borderBottomRightRadius: space.xs },
  unsent: { backgroundColor: tints.brand, borderBottomRightRadius: space.xs },
  theirs: {
    backgroundColor: colors.card,
    borderBottomLeftRadius: space.xs,
    boxShadow: shadows.card,
  },
}));
