import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { NowPlaying } from '../../services/playback/nowPlaying';
import { useTheme } from '../../theme';
import { Cover } from '../catalog/Cover';
import { CATEGORY_ICONS, factsOf } from '../catalog/wording';
import { IconTile } from '../Icon';
import { Column } from '../Stack';
import { Text } from '../Text';
import { Captions } from './Captions';
import { Controls } from './Controls';
import { Halo } from './Halo';
import { Page } from './Page';
import { TopBar } from './TopBar';

const LARGEST_DISC = 176;

export function AudioView({ now }: { now: NowPlaying }): ReactNode {
  const { t } = useTranslation('catalog');
  const { colors, tints } = useTheme();
  const { session, status } = now;
  const { height, fontScale } = useWindowDimensions();
  const disc = Math.min(LARGEST_DISC, Math.round(height / 5 / fontScale));
  // Someone falling asleep gets no bright colour and no movement.
  const night = session.category === 'sleep';
  return (
    <Page
      top={<TopBar now={now} />}
      backdrop={night ? [colors.black, colors.black] : [tints.brand, colors.page]}
      footer={
        <>
          {/* Not in what scrolls, where large text would push them out of sight. */}
          <Captions session={session} />
          <Controls now={now} />
        </>
      }
    >
      <Column grow align="center" justify="center" gap="xxl" style={{ flexBasis: 'auto' }}>
        <Halo size={disc} breathing={status === 'playing' && !night}>
          {night ? (
            <IconTile name={CATEGORY_ICONS.sleep} size={disc} round />
          ) : (
            <Cover
              item={session}
              iconSize={disc * 0.36}
              style={{ width: disc, height: disc, borderRadius: disc }}
            />
          )}
        </Halo>
        <Column gap="xs">
          <Text variant="h2" color={night ? 'secondary' : 'text'} heading={1} center>
            {session.title}
          </Text>
          <Text variant="small" color="secondary" center>
            {factsOf(t, session)}
          </Text>
        </Column>
      </Column>
    </Page>
  );
}
