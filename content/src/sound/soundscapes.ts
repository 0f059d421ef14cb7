import { ease, mix } from '../figure/space';
import { mixIn, seeded, sine, synthesize } from './synth';
import { SAMPLE_RATE } from './voice';

// Nothing here is a repeated loop, so the only seams are a track's two ends. Swells die down to
// the track's average level there, so that its ends match each other and those of the other tracks.
const unrest = (time: number, durationSec: number): number =>
  ease(Math.min(time, durationSec - time) / 25);

/** A filter that keeps what is below `hertz`, which may change from sample to sample. */
function lowPass(): (sample: number, hertz: number) => number {
  let [first, second] = [0, 0];
  return (sample, hertz) => {
    const rate = 1 - Math.exp((-2 * Math.PI * hertz) / SAMPLE_RATE);
    first += rate * (sample - first);
    second += rate * (first - second);
    return second;
  };
}

/** Noise below a frequency, about as strong whatever that frequency is. */
function noise(seed: number): (hertz: number) => number {
  const [random, filter] = [seeded(seed), lowPass()];
  return (hertz) => filter(random() - 0.5, hertz) * Math.sqrt(200 / hertz);
}

export function rain(durationSec: number): Float32Array {
  const [roof, hiss, random] = [noise(1), noise(2), seeded(3)];
  const track = synthesize(
    durationSec,
    (time) =>
      roof(420) + hiss(2600) * (0.5 + 0.06 * sine(1 / 30, time) * unrest(time, durationSec)),
  );
  for (let drop = 0; drop < durationSec * 45; drop++) {
    const hertz = 700 + 2600 * random();
    const tap = synthesize(0.02, (time) => sine(hertz, time) * Math.exp(-time * 420));
    mixIn(track, tap, random() * durationSec, 0.13 * random() ** 3);
  }
  return track;
}

export function waves(durationSec: number): Float32Array {
  const [deep, surf] = [noise(4), noise(5)];
  return synthesize(durationSec, (time) => {
    const wave = 0.5 + 0.5 * sine(1 / 10, time + 0.7 * sine(1 / 60, time));
    const swell = mix(0.68, wave, unrest(time, durationSec));
    const size = 1 + 0.2 * sine(1 / 30, time) * unrest(time, durationSec);
    return 0.8 * deep(220) + surf(450 + 1100 * swell ** 2) * (0.2 + 1.3 * size * swell ** 1.5);
  });
}

export function wind(durationSec: number): Float32Array {
  const [body, needles] = [noise(6), noise(7)];
  return synthesize(durationSec, (time) => {
    const gust =
      unrest(time, durationSec) *
      (0.5 * sine(1 / 20, time) + 0.3 * sine(1 / 53, time) - 0.2 * sine(1 / 7.7, time));
    return body(380 + 190 * gust) * (1 + 0.25 * gust) + needles(1900) * 0.14 * (1 + 0.8 * gust);
  });
}
