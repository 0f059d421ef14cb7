import { formatClock } from '@respite/core/plain/format-clock';
import type { Session } from '@respite/core/catalog/entities';
import { poseAt } from '@respite/core/practice/poses';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePosition } from '../../services/playback/nowPlaying';
import { makeStyles, radius, space } from '../../theme';
import { Card } from '../Card';
import { Cover } from '../catalog/Cover';
import { dotted } from '../catalog/wording';
import { ProgressRing } from '../Progress';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

interface Props {
  session: Session;
  /** Small, for a corner of the picture. */
  over?: boolean;
}

interface CurrentProps extends Props {
  /** Leaves out the easier option. */
  brief?: boolean;
  /** Names the next pose too, where its own card has no room. */
  withNext?: boolean;
}

export function CurrentPose({ session, over, brief, withNext }: CurrentProps): ReactNode {
  const { t } = useTranslation('player', { keyPrefix: 'pose' });
  const styles = useStyles();
  const pose = poseAt(session, usePosition());
  if (!pose) return null;
  const { number, current, next, leftSec, lengthSec } = pose;
  return (
    <Column gap="sm" style={over && styles.corner}>
      <Row gap={over ? 'sm' : 'lg'}>
        <ProgressRing value={leftSec / lengthSec} label={t('timeLeft')} size={over ? 64 : 76}>
          <Text variant={over ? 'h4' : 'h3'} maxFontSizeMultiplier={1.2} style={styles.figures}>
            {formatClock(Math.ceil(leftSec))}
          </Text>
        </ProgressRing>
        <Column gap="none" grow>
          <Text variant={over ? 'micro' : 'chip'} color="brand">
            {t('count', { number, total: session.chapters.length })}
          </Text>
          <Text variant={over ? 'h4' : 'h2'} heading={2} numberOfLines={3}>
            {current.title}
          </Text>
          {withNext && next && (
            <Text variant="caption" color="secondary" numberOfLines={1}>
              {dotted(t('upNext'), next.title)}
            </Text>
          )}
        </Column>
      </Row>
      {current.easier && !brief ? (
        <Text variant="small" color="secondary">
          {t('easier', { option: current.easier })}
        </Text>
      ) : null}
    </Column>
  );
}

export function NextPose({ session, over }: Props): ReactNode {
  const { t } = useTranslation('player', { keyPrefix: 'pose' });
  const styles = useStyles();
  const next = poseAt(session, usePosition())?.next;
  if (!next) return null;
  return (
    <Card style={[styles.next, over && styles.corner]}>
      {next.pictureUrl ? (
        <Cover item={{ ...session, coverUrl: next.pictureUrl }} style={styles.picture} />
      ) : null}
      <Column gap="none" grow>
        <Text variant="micro" color="secondary">
          {t('upNext')}
        </Text>
        <Text variant="label" numberOfLines={2}>
          {next.title}
        </Text>
      </Column>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  corner: {
    width: 208,
    padding: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.inset,
    pointerEvents: 'none',
  },
  next: { flexDirection: 'row', alignItems: 'center', padding: space.sm },
  picture: { width: 68, height: 52 },
  figures: { fontVariant: ['tabular-nums'] },
}));
