import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { ProgressBar } from '../../components/Progress';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { callAudio } from '../../device/callAudio';
import type { Track } from '../../device/webrtc.types';
import { space } from '../../theme';

/** Above a quiet room, below quiet speech. */
const HEARD_FROM = 0.05;

export function MicrophoneLevel({ track, muted }: { track?: Track; muted: boolean }): ReactNode {
  const { t } = useTranslation('call');
  const [level, setLevel] = useState(0);
  const [heard, setHeard] = useState(false);
  useEffect(() => track && callAudio.watchLevel(track, setLevel), [track]);
  if (!heard && level >= HEARD_FROM) setHeard(true);

  const state = muted ? 'muted' : heard ? 'heard' : 'speak';
  const tone = state === 'heard' ? 'success' : 'brand';
  return (
    <Card style={{ padding: space.md }}>
      <Row>
        <IconTile name={muted ? 'microphone-off' : 'microphone'} tone={tone} />
        <Column gap="sm" grow>
          <Text variant="label" aria-live="polite">
            {t(`lobby.${state}`)}
          </Text>
          {/* The root follows loudness as the ear hears it. */}
          <ProgressBar value={Math.sqrt(level)} label={t('lobby.level')} color={tone} height={6} />
        </Column>
      </Row>
    </Card>
  );
}
