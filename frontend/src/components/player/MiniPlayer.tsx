import { formatClock } from '@respite/core/plain/format-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { navigate } from '../../navigation/navigate';
import { type NowPlaying, useNowPlaying, usePosition } from '../../services/playback/nowPlaying';
import { layout, makeStyles, radius, space } from '../../theme';
import { Cover } from '../catalog/Cover';
import { ProgressBar } from '../Progress';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { expanded } from './expanded';
import { CloseButton } from './TopBar';
import { PlayPause } from './Transport';

function Bar({ now }: { now: NowPlaying }): ReactNode {
  const { t } = useTranslation('player');
  const styles = useStyles();
  const positionSec = Math.floor(usePosition());
  const { session, status, failure, completed } = now;
  const left = t('left', { time: formatClock(session.durationSec - positionSec) });
  const standing = status === 'ended' ? t(completed ? 'completed' : 'finish.skippedTitle') : left;
  return (
    <View role="region" aria-label={t('nowPlaying')} style={styles.dock}>
      <Row gap="xs" style={styles.row}>
        <Touchable
          aria-label={t('open', { title: session.title })}
          onPress={() => navigate('Player')}
          style={styles.body}
        >
          <Cover item={session} iconSize={18} style={styles.cover} />
          <Column gap="none" grow>
            <Text variant="label" numberOfLines={1}>
              {session.title}
            </Text>
            <Text variant="caption" color="secondary" numberOfLines={1} style={styles.figures}>
              {failure ? t(`failure.${failure}.title`) : standing}
            </Text>
          </Column>
        </Touchable>
        {status !== 'ended' && (
          <PlayPause now={now} size={layout.touch} color="onBrand" fill="brand" />
        )}
        <CloseButton now={now} />
      </Row>
      <ProgressBar value={positionSec / session.durationSec} label={t('position')} height={2} />
    </View>
  );
}

/** Above the tabs, while a session is in the player and another screen is showing. */
export function MiniPlayer(): ReactNode {
  const now = useNowPlaying();
  const isExpanded = expanded.useValue();
  return now && !isExpanded ? <Bar now={now} /> : null;
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  dock: { backgroundColor: colors.card, boxShadow: shadows.bar },
  row: {
    width: '100%',
    maxWidth: layout.maxWidth,
    alignSelf: 'center',
    paddingVertical: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingRight: space.xs,
    borderRadius: radius.field,
  },
  cover: { width: layout.touch, height: layout.touch },
  figures: { fontVariant: ['tabular-nums'] },
}));
