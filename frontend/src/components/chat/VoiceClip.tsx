import { formatClock } from '@respite/core/plain/format-clock';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { voice } from '../../device/voice';
import { claimAudio } from '../../services/audioOwner';
import { messageOf } from '../../services/errors';
import type { ColorName } from '../../theme';
import { IconButton } from '../Button';
import { ProgressBar } from '../Progress';
import { Row } from '../Stack';
import { Text } from '../Text';
import { toast } from '../toast';

interface Props {
  durationSec: number;
  load: () => Promise<ArrayBuffer>;
  ink: ColorName;
}

export function VoiceClip({ durationSec, load, ink }: Props): ReactNode {
  const { t } = useTranslation('chat');
  const [playing, setPlaying] = useState(false);
  const [positionSec, setPositionSec] = useState(0);
  const loadClip = useEffectEvent(load);

  useEffect(() => {
    if (!playing) return;
    const onEnd = () => setPlaying(false);
    const release = claimAudio('recorder', onEnd);
    if (!release) return onEnd();
    let wanted = true;
    const started = loadClip()
      .then((clip) =>
        wanted ? voice.play(clip, { onProgress: setPositionSec, onEnd }) : undefined,
      )
      .catch((error: unknown) => {
        toast.error(messageOf(error));
        onEnd();
      });
    return () => {
      wanted = false;
      void started.then((stop) => stop?.());
      release();
      setPositionSec(0);
    };
  }, [playing]);

  return (
    <Row gap="sm" style={{ marginVertical: -6, marginLeft: -10 }}>
      <IconButton
        icon={playing ? 'stop' : 'play'}
        label={playing ? t('voice.stop') : t('voice.play', { count: Math.round(durationSec) })}
        color={ink}
        onPress={() => setPlaying(!playing)}
      />
      <View style={{ width: 120, flexShrink: 1 }}>
        <ProgressBar
          value={positionSec / durationSec}
          label={t('voice.progress')}
          color={ink}
          height={4}
        />
      </View>
      <Text variant="caption" color={ink}>
        {formatClock(playing ? positionSec : Math.round(durationSec))}
      </Text>
    </Row>
  );
}
