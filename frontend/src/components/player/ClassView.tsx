import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeepAwake } from '../../device/keepAwake';
import type { NowPlaying } from '../../services/playback/nowPlaying';
import { Column } from '../Stack';
import { Captions } from './Captions';
import { Controls } from './Controls';
import { Page } from './Page';
import { CurrentPose, NextPose } from './Poses';
import { TopBar } from './TopBar';
import { useStage } from './useStage';
import { WideClassView } from './WideClassView';

/** On a shorter phone, the next pose's card would slip under the controls. */
const ROOMY_HEIGHT = 770;

function KeepAwake(): ReactNode {
  useKeepAwake();
  return null;
}

function UprightClassView({ now }: { now: NowPlaying }): ReactNode {
  const { session } = now;
  const { height } = useStage().frame;
  const { top, bottom } = useSafeAreaInsets();
  const roomy = useWindowDimensions().height - top - bottom >= ROOMY_HEIGHT;
  return (
    <Page
      top={
        <>
          <TopBar now={now} title={session.title} />
          <View style={{ height }} />
        </>
      }
      footer={<Controls now={now} />}
    >
      <CurrentPose session={session} withNext={!roomy} />
      <Column grow justify="center" style={{ flexBasis: 'auto' }}>
        <Captions session={session} />
      </Column>
      {roomy && <NextPose session={session} />}
    </Page>
  );
}

export function ClassView({ now }: { now: NowPlaying }): ReactNode {
  const { wide } = useStage();
  return (
    <>
      {now.status !== 'paused' && now.session.category !== 'sleep' && <KeepAwake />}
      {wide ? <WideClassView now={now} /> : <UprightClassView now={now} />}
    </>
  );
}
