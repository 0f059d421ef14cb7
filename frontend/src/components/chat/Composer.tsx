import { nanoid } from '@reduxjs/toolkit';
import { MAX_TEXT_LENGTH } from '@respite/core/chat/message';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { enqueue } from '../../services/chat/outbox';
import { useAppDispatch, useAppSelector } from '../../store';
import { drafted } from '../../store/chat';
import { IconButton } from '../Button';
import { DeniedNotice } from '../call/DeniedNotice';
import { Notice } from '../Notice';
import { Row } from '../Stack';
import { Input } from '../TextField';
import { ACTION_SIZE, HoldButton, type Hold } from './HoldButton';
import { RecordingBar } from './RecordingBar';
import { useRecorder } from './useRecorder';

export function Composer({ conversationId }: { conversationId: string }): ReactNode {
  const { t } = useTranslation('chat');
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => state.chat.drafts[conversationId] ?? '');
  const recorder = useRecorder(conversationId);
  const [hold, setHold] = useState<Hold>();
  const { problem } = recorder;
  const recording = recorder.status !== 'idle';
  const body = draft.trim();
  // As the server counts: an emoji is one character.
  const excess = [...body].length - MAX_TEXT_LENGTH;
  const write = (text: string) => dispatch(drafted({ conversationId, text }));

  useAnnouncement(problem && t(`voice.${problem}`));

  function send() {
    if (recording) return recorder.finish('send');
    write('');
    enqueue({ conversationId, clientId: nanoid(), kind: 'text', body });
  }

  return (
    <>
      {problem && !body && (
        <View role="alert">
          {problem === 'denied' ? (
            <DeniedNotice message={t('voice.denied')} />
          ) : (
            <Notice tone="secondary" message={t(`voice.${problem}`)} />
          )}
        </View>
      )}
      <Row gap="sm" align="flex-end">
        <View style={styles.field}>
          {recording ? (
            <RecordingBar recorder={recorder} hold={hold} />
          ) : (
            <Input
              multiline
              hideLabel
              label={t('message')}
              placeholder={t('placeholder')}
              value={draft}
              onChangeText={write}
              error={excess > 0 ? t('tooLong', { count: excess }) : undefined}
              style={styles.input}
            />
          )}
        </View>
        {body || (recording && !hold) ? (
          <IconButton
            icon="arrow-up"
            label={t('send')}
            size={ACTION_SIZE}
            fill="brand"
            color="onBrand"
            disabled={excess > 0}
            onPress={send}
          />
        ) : (
          <HoldButton recorder={recorder} hold={hold} onHold={setHold} />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  input: {
    minHeight: 0,
    maxHeight: 140,
    lineHeight: 24,
    // A phone's field grows with its text by itself.
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
});
