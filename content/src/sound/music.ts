import { chime, mixIn, seeded, silence, sine, synthesize } from './synth';

const BAR_SEC = 15;
/** MIDI notes: D major, B minor, G major and A suspended, each with an added tone. */
const CHORDS = [
  [50, 57, 64, 66],
  [47, 54, 62, 69],
  [43, 55, 59, 66],
  [45, 57, 62, 64],
];
const MELODY = [69, 71, 74, 76, 78, 81];

const pitch = (note: number): number => 440 * 2 ** ((note - 69) / 12);

/** Swells over two bars. Neighbours overlap at equal power, so the level holds between chords. */
function pad(chord: number[]): Float32Array {
  const tones = chord.map(pitch);
  return synthesize(2 * BAR_SEC, (time) => {
    const sound = tones.reduce(
      (sum, hertz) =>
        sum + sine(hertz, time) + 0.12 * sine(hertz * 1.002, time) + 0.2 * sine(hertz * 2, time),
      0,
    );
    return sound * sine(1 / (4 * BAR_SEC), time);
  });
}

export function nightMusic(durationSec: number): Float32Array {
  const track = silence(durationSec);
  const pads = CHORDS.map(pad);
  const notes = MELODY.map((note) =>
    chime(pitch(note), 7, [
      [1, 1],
      [2, 0.25],
      [3, 0.06],
    ]),
  );
  const random = seeded(8);
  let step = 2;
  for (let bar = 0; bar < durationSec / BAR_SEC; bar++) {
    const startSec = bar * BAR_SEC;
    mixIn(track, pads[bar % pads.length] ?? silence(0), startSec, 0.04);
    for (const beat of [4, 6.5, 9, 10.25].filter(() => random() < 0.7)) {
      step = (step + notes.length + Math.floor(random() * 4) - 1) % notes.length;
      mixIn(track, notes[step] ?? silence(0), startSec + beat, 0.035 + 0.025 * random());
    }
  }
  return track;
}
