import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MediaStream, RTCView } from 'react-native-webrtc';
import type { FeedProps } from './Feed.types';

export function Feed({ track, fit, mirror, onTop }: FeedProps): ReactNode {
  const [streamUrl, setStreamUrl] = useState<string>();
  useEffect(() => {
    const stream = new MediaStream([track]);
    setStreamUrl(stream.toURL());
    return () => stream.release(false);
  }, [track]);
  return (
    <RTCView
      streamURL={streamUrl}
      objectFit={fit}
      mirror={mirror}
      zOrder={onTop ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}
