import { formatClock } from '@respite/core/plain/format-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeepAwake } from '../../device/keepAwake';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radius, space, useTheme } from '../../theme';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { Row } from '../Stack';
import { Text } from '../Text';
import { ACTION_SIZE, type Hold } from './HoldButton';
import type { Recorder } from './useRecorder';

export function RecordingBar({ recorder, hold }: { recorder: Recorder; hold: Hold }): ReactNode {
  const { t } = useTranslation('chat');
  const { tints } = useTheme();
  const { status, elapsedSec, finish } = recorder;
  const hint = t(`voice.${hold ?? (status === 'stopped' ? 'stopped' : 'recording')}`);
  useAnnouncement(hint);
  // Without a finger on it, the screen would lock within the two minutes and end the recording.
  useKeepAwake();
  const bar = {
    minHeight: ACTION_SIZE,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: radius.field,
    backgroundColor: hold === 'away' ? tints.error : tints.brand,
  };
  return (
    <Row gap="sm" style={bar}>
      <Icon name="record" size={18} color={status === 'recording' ? 'error' : 'secondary'} />
      <Text variant="label" role="timer">
        {formatClock(elapsedSec)}
      </Text>
      <Text variant="small" role="status" style={{ flex: 1 }}>
        {hint}
      </Text>
      {!hold && (
        <IconButton
          icon="delete-outline"
          label={t('voice.discard')}
          onPress={() => finish('discard')}
        />
      )}
    </Row>
  );
}
