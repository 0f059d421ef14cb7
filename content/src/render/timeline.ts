import type { Setting } from '../art/scene';
import type { Pose } from '../figure/pose';

/** How long a sentence takes to say. */
export type SpeechLength = (sentence: string) => number;

export interface Line {
  startSec: number;
  endSec: number;
  text: string;
}

export interface Move {
  to: Pose;
  sec: number;
}

/** A stretch of video. Classes share their clips, so each is drawn and encoded once. */
export interface Clip {
  setting: Setting;
  from: Pose;
  moves: Move[];
}

const SENTENCE_GAP_SEC = 0.8;

const sentencesOf = (text: string): string[] => text.split(/(?<=[.?])\s+/).filter(Boolean);

export const clipSec = ({ moves }: Clip): number => moves.reduce((sum, { sec }) => sum + sec, 0);

/** Sentences placed in time. Each becomes one caption. */
export class Narration {
  readonly lines: Line[] = [];

  constructor(private readonly speechLength: SpeechLength) {}

  /** Includes the pause that follows. */
  lengthOf(text: string): number {
    return sentencesOf(text).reduce(
      (sum, sentence) => sum + this.speechLength(sentence) + SENTENCE_GAP_SEC,
      0,
    );
  }

  say(text: string, atSec: number): void {
    let startSec = atSec;
    for (const sentence of sentencesOf(text)) {
      const last = this.lines.at(-1);
      if (last && last.endSec > startSec) {
        throw new Error(`"${last.text}" is still being said when "${sentence}" starts.`);
      }
      this.lines.push({ startSec, endSec: startSec + this.speechLength(sentence), text: sentence });
      startSec += this.lengthOf(sentence);
    }
  }
}
