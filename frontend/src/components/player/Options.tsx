import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { formatTime } from '../../device/locale';
import type { NowPlaying } from '../../services/playback/nowPlaying';
import { SLEEP_TIMER_MINUTES } from '../../services/playback/SleepTimer';
import { useAppDispatch, useAppSelector } from '../../store';
import { captionsToggled } from '../../store/player';
import { Button, IconButton } from '../Button';
import { ChoiceRow } from '../ChoiceRow';
import { Sheet } from '../Sheet';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { heldLandscape } from './expanded';

function SleepTimer({ now: { playback, sleepAt } }: { now: NowPlaying }): ReactNode {
  const { t } = useTranslation('player', { keyPrefix: 'sleep' });
  const [choosing, setChoosing] = useState(false);
  const choose = (minutes: number | null) => () => {
    playback.sleepTimer.set(minutes);
    setChoosing(false);
  };
  return (
    <>
      <Button
        variant={sleepAt ? 'text' : 'quiet'}
        icon="timer-outline"
        label={sleepAt ? t('until', { time: formatTime(sleepAt) }) : t('timer')}
        onPress={() => setChoosing(true)}
      />
      <Sheet
        visible={choosing}
        onClose={() => setChoosing(false)}
        title={t('timer')}
        footer={sleepAt ? <Button variant="text" label={t('off')} onPress={choose(null)} /> : null}
      >
        <Text color="secondary">{t('explanation')}</Text>
        <Column gap="sm" role="radiogroup" aria-label={t('timer')}>
          {SLEEP_TIMER_MINUTES.map((count) => {
            const selected = count === playback.sleepTimer.minutes;
            return (
              <ChoiceRow
                key={count}
                role="radio"
                label={t('minutes', { count })}
                detail={formatTime((selected && sleepAt) || Date.now() + count * 60_000)}
                selected={selected}
                onPress={choose(count)}
              />
            );
          })}
        </Column>
      </Sheet>
    </>
  );
}

export function Options({ now, compact }: { now: NowPlaying; compact?: boolean }): ReactNode {
  const { t } = useTranslation('player');
  const dispatch = useAppDispatch();
  const captionsOn = useAppSelector((state) => state.player.captionsOn);
  const held = heldLandscape.useValue();
  const { session, playback, first } = now;
  return (
    <Row justify="center" gap="sm" wrap>
      {session.category === 'sleep' && <SleepTimer now={now} />}
      {first?.startSec && !compact ? (
        <Button
          variant="quiet"
          icon="restart"
          label={t('startOver')}
          onPress={() => playback.seek(0)}
        />
      ) : null}
      {session.hasCaptions && (
        <IconButton
          role="switch"
          aria-checked={captionsOn}
          icon={captionsOn ? 'closed-caption' : 'closed-caption-outline'}
          color={captionsOn ? 'brand' : 'secondary'}
          label={t('captions')}
          onPress={() => dispatch(captionsToggled())}
        />
      )}
      {session.mediaType === 'video' && Platform.OS !== 'web' && (
        <IconButton
          role="switch"
          aria-checked={Boolean(held)}
          icon={held ? 'fullscreen-exit' : 'fullscreen'}
          color="secondary"
          label={t('landscape')}
          onPress={() => heldLandscape.set(!held)}
        />
      )}
    </Row>
  );
}
