import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RTCView } from 'react-native-webrtc';
import type { FeedProps } from './Feed.types';
import { streamOf } from './trackStreams';

export function Feed({ track, fit, mirror, onTop }: FeedProps): ReactNode {
  return (
    <RTCView
      streamURL={streamOf(track).toURL()}
      objectFit={fit}
      mirror={mirror}
      zOrder={onTop ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}
