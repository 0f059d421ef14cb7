import { useEffect, useState } from 'react';
import { permissions } from '../../device/permissions';
import { webrtc } from '../../device/webrtc';
import type { Source, SourceFault, Track } from '../../device/webrtc.types';
import { useOnForeground } from '../../hooks/useOnForeground';

export interface SourceState {
  track?: Track;
  fault?: SourceFault;
  /** It has been opened or refused at least once, so its prompt is over. */
  answered?: true;
}

/** Holds a camera or the microphone open for as long as it is named. */
export function useSource(source: Source | null): SourceState & { retry: () => void } {
  const [state, setState] = useState<SourceState>({});
  const [attempt, setAttempt] = useState(0);
  const retry = () => setAttempt((count) => count + 1);

  useEffect(() => {
    if (!source) return;
    let wanted = true;
    const opening = webrtc.open(source).then((opened) => {
      if (typeof opened === 'string') return void setState({ fault: opened, answered: true });
      // An unplugged headset or webcam ends its track: carry on with what is left.
      opened.addEventListener('ended', retry);
      setState((state) => ({ ...(wanted ? { track: opened } : state), answered: true }));
      return opened;
    });
    return () => {
      wanted = false;
      setState((state) => ({ ...state, track: undefined }));
      void opening.then((track) => track && webrtc.release(track));
    };
  }, [source, attempt]);

  // Only looks: on Android a prompt leaves the foreground, so asking here would ask for ever.
  useOnForeground(async () => {
    if (state.fault !== 'denied') return;
    const device = source === 'microphone' ? 'microphone' : 'camera';
    if ((await permissions.check(device)) === 'granted') retry();
  });

  return { ...state, retry };
}
