import type { ReactNode } from 'react';
import type { NowPlaying } from '../../services/playback/nowPlaying';
import { AudioView } from './AudioView';
import { ClassView } from './ClassView';
import { FailureView } from './FailureView';
import { FinishView } from './FinishView';

export function FullPlayer({ now }: { now: NowPlaying }): ReactNode {
  if (now.status === 'failed') return <FailureView now={now} />;
  if (now.status === 'ended') return <FinishView now={now} />;
  return now.session.mediaType === 'video' ? <ClassView now={now} /> : <AudioView now={now} />;
}
