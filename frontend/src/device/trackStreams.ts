import { MediaStream } from 'react-native-webrtc';
import type { Track } from './webrtc.types';

const streams = new WeakMap<Track, MediaStream>();

/** A phone's video view shows a stream, not a track. */
export function streamOf(track: Track): MediaStream {
  const stream = streams.get(track) ?? new MediaStream([track]);
  streams.set(track, stream);
  return stream;
}

/** Call it before the track goes: Android crashes on releasing a stream whose track is disposed. */
export function releaseStreamOf(track: Track): void {
  streams.get(track)?.release(false);
  streams.delete(track);
}
