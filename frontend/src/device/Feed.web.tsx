import { useEffect, useRef, type ReactNode } from 'react';
import type { FeedProps } from './Feed.types';

export function Feed({ track, fit, mirror }: FeedProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (video.current) {
      video.current.srcObject = new MediaStream([track as unknown as MediaStreamTrack]);
    }
  }, [track]);
  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      style={{
        position: 'absolute',
        inset: 0,
        width: '100%',
        height: '100%',
        objectFit: fit,
        transform: mirror ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}
