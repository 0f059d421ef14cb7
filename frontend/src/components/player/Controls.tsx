import type { ReactNode } from 'react';
import type { NowPlaying } from '../../services/playback/nowPlaying';
import { Options } from './Options';
import { Timeline } from './Timeline';
import { Transport } from './Transport';

export function Controls({ now }: { now: NowPlaying }): ReactNode {
  return (
    <>
      <Timeline now={now} />
      <Transport now={now} />
      <Options now={now} />
    </>
  );
}
