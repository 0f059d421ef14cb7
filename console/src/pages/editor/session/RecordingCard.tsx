import { formatClock } from '@respite/core/plain/format-clock';
import { Button, Input, Text } from '@mantine/core';
import { editorApi } from '@respite/core/editor/editor-api';
import { useEffect, type ReactNode, type RefObject } from 'react';
import { Card } from '../../../components/Card';
import { labelOf } from '../inputs';
import { UploadButton } from '../UploadButton';
import type { SessionForm, SessionValues } from './values';

type Player = RefObject<HTMLVideoElement | null>;

/** Audio plays in a video element too, since only that draws captions. */
function Preview({ session, player }: { session: SessionValues; player: Player }): ReactNode {
  const { mediaUrl, mediaType, captions } = session;
  useEffect(() => {
    const track = player.current?.addTextTrack('captions', 'Captions');
    if (!track) return;
    for (const { startSec, endSec, text } of captions) {
      track.addCue(
        new VTTCue(startSec, endSec, text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')),
      );
    }
    track.mode = 'showing';
    return () => void (track.mode = 'disabled');
  }, [captions, player]);
  return (
    <video
      ref={player}
      src={mediaUrl}
      controls
      preload="metadata"
      aria-label="Preview"
      style={{
        width: '100%',
        aspectRatio: mediaType === 'video' ? '16 / 9' : '3 / 1',
        borderRadius: 12,
        background: 'var(--signature)',
      }}
    />
  );
}

export function RecordingCard({ form, player }: { form: SessionForm; player: Player }): ReactNode {
  const { mediaKey, mediaType, durationSec, captions } = form.values;
  return (
    <Card title="Recording">
      {mediaKey && <Preview session={form.values} player={player} />}
      <Text size="sm" c="dimmed" data-path="mediaKey" tabIndex={-1}>
        {mediaKey
          ? `${labelOf(mediaType)} · ${formatClock(durationSec)} · ${captions.length > 0 ? `${captions.length} caption${captions.length > 1 ? 's' : ''}` : 'no captions'}`
          : 'An MP4 or M4A file of up to 2 GB, with H.264 video and AAC sound.'}
      </Text>
      {form.errors.mediaKey && <Input.Error size="md">{form.errors.mediaKey}</Input.Error>}
      <UploadButton
        target={editorApi.uploadRecording}
        accept=".mp4,.m4a,.m4v"
        label={mediaKey ? 'Replace recording' : 'Upload recording'}
        onDone={form.setValues}
      />
      <UploadButton
        target={editorApi.readCaptions}
        accept=".vtt,.srt"
        label={captions.length > 0 ? 'Replace captions' : 'Add captions (WebVTT or SRT)'}
        onDone={({ items }) => form.setFieldValue('captions', items)}
      >
        {captions.length > 0 && (
          <Button
            variant="subtle"
            color="secondary"
            onClick={() => form.setFieldValue('captions', [])}
          >
            Remove captions
          </Button>
        )}
      </UploadButton>
    </Card>
  );
}
