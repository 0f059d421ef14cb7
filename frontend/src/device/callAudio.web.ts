import { LEVEL_EVERY_MS, type CallAudio } from './callAudio.types';
import type { Track } from './webrtc.types';

const streamOf = (track: Track) => new MediaStream([track as unknown as MediaStreamTrack]);

export const callAudio: CallAudio = {
  start: () => () => {},

  setSpeaker: null,

  play(track) {
    const sound = Object.assign(new Audio(), { autoplay: true, srcObject: streamOf(track) });
    return () => sound.pause();
  },

  watchLevel(microphone, onLevel) {
    const context = new AudioContext();
    const analyser = new AnalyserNode(context, { fftSize: 8192 });
    context.createMediaStreamSource(streamOf(microphone)).connect(analyser);
    const samples = new Float32Array(analyser.fftSize);
    const timer = setInterval(() => {
      analyser.getFloatTimeDomainData(samples);
      onLevel(samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0));
    }, LEVEL_EVERY_MS);
    return () => {
      clearInterval(timer);
      void context.close();
    };
  },
};
