import type { Track } from './webrtc.types';

/** A live picture that fills its parent. */
export interface FeedProps {
  track: Track;
  fit: 'cover' | 'contain';
  mirror?: boolean;
  /** It lies over another feed, which Android must be told. */
  onTop?: boolean;
}
