import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import type { Recording, VideoProps } from './video.types';

const FILL = { position: 'absolute', width: '100%', height: '100%' } as const;

// A media fragment makes the first request start at the right place.
const addressOf = ({ uri, startSec }: Recording): string => `${uri}#t=${startSec}`;

function announce({ title, artist, artworkUri }: Recording): void {
  const artwork = artworkUri ? [{ src: artworkUri }] : [];
  navigator.mediaSession.metadata = new MediaMetadata({ title, artist, artwork });
}

/** The library's own web player misreads volume and leaves a refused `play()` unhandled. */
export function Video({ first, repeat, listener, ref }: VideoProps): ReactElement {
  const element = useRef<HTMLVideoElement>(null);
  const [opening] = useState(first);

  const reportSpeed = (): void => {
    const video = element.current;
    const moves = video && !video.paused && video.readyState >= video.HAVE_FUTURE_DATA;
    listener.onSpeed(moves ? video.playbackRate : 0);
  };
  const play = (): void =>
    void element.current?.play().catch(({ name }: Error) => {
      // A browser may refuse to start sound by itself. The player then waits for a tap.
      if (name === 'NotAllowedError') listener.onBuffering(false);
    });

  useImperativeHandle(ref, () => ({
    play,
    pause: () => element.current?.pause(),
    seek(positionSec) {
      if (element.current) element.current.currentTime = positionSec;
    },
    setVolume(volume) {
      if (element.current) element.current.volume = volume;
    },
    load(recording) {
      if (element.current) element.current.src = addressOf(recording);
      announce(recording);
    },
    position: async () => (element.current?.readyState ? element.current.currentTime : null),
  }));

  const start = useEffectEvent(() => {
    announce(opening);
    play();
  });
  useEffect(() => start(), []);

  return (
    <video
      ref={element}
      src={addressOf(opening)}
      style={FILL}
      aria-hidden
      playsInline
      loop={repeat}
      onTimeUpdate={({ currentTarget }) =>
        currentTarget.readyState > 0 && listener.onPosition(currentTarget.currentTime)
      }
      onPlay={reportSpeed}
      onPause={reportSpeed}
      onRateChange={reportSpeed}
      onWaiting={() => {
        listener.onBuffering(true);
        reportSpeed();
      }}
      onCanPlay={() => {
        reportSpeed();
        listener.onBuffering(false);
      }}
      onEnded={listener.onEnd}
      onError={listener.onError}
    />
  );
}
