import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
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

const DISC = 176;

export function AudioView({ now }: { now: NowPlaying }): ReactNode {
  const { t } = useTranslation('catalog');
  const { colors, tints } = useTheme();
  const { session, status } = now;
  // Someone falling asleep gets no bright colour and no movement.
  const night = session.category === 'sleep';
  return (
    <Page
      top={<TopBar now={now} />}
      backdrop={night ? [colors.black, colors.black] : [tints.brand, colors.page]}
      footer={<Controls now={now} />}
    >
      <Column grow align="center" justify="center" gap="xxl" style={{ flexBasis: 'auto' }}>
        <Halo size={DISC} breathing={status === 'playing' && !night}>
          {night ? (
            <IconTile name={CATEGORY_ICONS.sleep} size={DISC} round />
          ) : (
            <Cover
              item={session}
              iconSize={64}
              style={{ width: DISC, height: DISC, borderRadius: DISC }}
            />
          )}
        </Halo>
        <Column gap="xs">
          <Text variant="h1" color={night ? 'secondary' : 'text'} heading={1} center>
            {session.title}
          </Text>
          <Text variant="small" color="secondary" center>
            {factsOf(t, session)}
          </Text>
        </Column>
        <Captions session={session} />
      </Column>
    </Page>
  );
}
