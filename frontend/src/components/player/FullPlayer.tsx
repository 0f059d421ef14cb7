import type { ReactNode } from 'react';
import type { NowPlaying } from '../../services/playback/nowPlaying';
import { AudioView } from './AudioView';
import { ClassView } from './ClassView';
import { FailureView } from './FailureView';
import { FinishView } from './FinishView';

export function FullPlayer({ now }: { now: NowPlaying }): ReactNode {
  if (now.failure) return <FailureView now={now} failure={now.failure} />;
  if (now.status === 'ended') return <FinishView now={now} />;
  return now.session.mediaType === 'video' ? <ClassView now={now} /> : <AudioView now={now} />;
}
