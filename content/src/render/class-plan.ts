import type { Setting } from '../art/scene';
import { mirror, type Pose } from '../figure/pose';
import { isSided, keyPose, posesOf, wayOut, type Exercise } from '../movement/exercise';
import { route, type Station } from '../movement/route';
import { onChair, standing, wideStance } from '../movement/stations';
import type { ClassScript } from '../scripts/script';
import { BELL_SEC } from '../sound/master';
import { clipSec, Narration, type Clip, type Move, type SpeechLength } from './timeline';

const SAFETY = 'Move gently, and stop if anything hurts.';
const BREATH_SEC = 8;
const QUIET_START_SEC = 3;
/** The voice leads, and the figure follows. */
const LEAD_SEC = 1;
const MOVE_SEC = { least: 2, most: 4 };

interface PlannedChapter {
  startSec: number;
  title: string;
  easier: string;
  station: Station;
  pose: Pose;
}

interface Side {
  index: 0 | 1;
  label: string;
  words: (text: string) => string;
  pose: (pose: Pose) => Pose;
}

const naming = (side: string, other: string) => (text: string) =>
  text.replaceAll('{side}', side).replaceAll('{other}', other);
const LEFT: Side = {
  index: 0,
  label: ', left',
  words: naming('left', 'right'),
  pose: (pose) => pose,
};
const RIGHT: Side = { index: 1, label: ', right', words: naming('right', 'left'), pose: mirror };
const MIDDLE: Side = { ...LEFT, label: '' };

function settingOf({ exercises }: ClassScript): Setting {
  const stations = exercises.map(({ station }) => station);
  if (stations.includes(onChair)) return 'chair';
  return stations.every((station) => [standing, wideStance].includes(station)) ? 'floor' : 'mat';
}

/** A class laid out in time, on whole seconds, and ending on a whole minute. */
export class ClassPlan {
  readonly narration: Narration;
  readonly clips: Clip[] = [];
  readonly chapters: PlannedChapter[] = [];
  readonly setting: Setting;
  durationSec = 0;
  private station: Station;
  private pose: Pose;

  constructor(script: ClassScript, speechLength: SpeechLength) {
    this.narration = new Narration(speechLength);
    this.setting = settingOf(script);
    this.station = script.exercises[0].station;
    this.pose = this.station.pose;

    this.mark(this.station, this.pose);
    this.stay(QUIET_START_SEC);
    this.talk(`${script.welcome} ${SAFETY} ${this.station.arrive}`);
    script.exercises.forEach((exercise, index) => {
      this.goTo(exercise.station);
      for (const side of isSided(exercise) ? [LEFT, RIGHT] : [MIDDLE]) {
        this.mark(exercise, side.pose(keyPose(exercise)), side.label);
        for (const [say, ...poses] of exercise.enter) this.guide(say, poses, side);
        this.hold(exercise, side);
        if (index < script.exercises.length - 1) this.guide(exercise.leave, wayOut(exercise), side);
      }
    });
    this.close(script.farewell);
  }

  private mark({ title, easier }: Station | Exercise, pose: Pose, label = ''): void {
    const { durationSec: startSec, station } = this;
    this.chapters.push({ startSec, title: title + label, easier, station, pose });
  }

  private play(moves: Move[]): void {
    const clip = { setting: this.setting, from: this.pose, moves };
    this.clips.push(clip);
    this.durationSec += clipSec(clip);
    this.pose = moves.at(-1)?.to ?? this.pose;
  }

  private stay(totalSec: number): void {
    for (let left = totalSec; left > 0; left -= BREATH_SEC) {
      this.play([{ to: this.pose, sec: Math.min(left, BREATH_SEC) }]);
    }
  }

  private talk(text: string): void {
    this.narration.say(text, this.durationSec);
    this.stay(Math.ceil(this.narration.lengthOf(text) / BREATH_SEC + 0.25) * BREATH_SEC);
  }

  private guide(say: string, poses: Pose[], side: Side): void {
    // Both sides get the time of whichever takes longer to say.
    const spokenSec = Math.ceil(
      Math.max(...[LEFT, RIGHT].map(({ words }) => this.narration.lengthOf(words(say)))),
    );
    const share = Math.floor((spokenSec - LEAD_SEC) / Math.max(1, poses.length));
    const sec = Math.min(MOVE_SEC.most, Math.max(MOVE_SEC.least, share));
    const moves = [
      { to: this.pose, sec: LEAD_SEC },
      ...poses.map((pose) => ({ to: side.pose(pose), sec })),
    ];
    const spareSec = Math.max(0, spokenSec - LEAD_SEC - sec * poses.length);
    this.narration.say(side.words(say), this.durationSec);
    this.play([...moves, { to: moves.at(-1)?.to ?? this.pose, sec: spareSec + 1 }]);
  }

  private goTo(station: Station): void {
    if (station === this.station) return;
    const { say, poses } = route(this.station, station);
    this.station = station;
    this.mark(station, station.pose);
    this.guide(say, poses, MIDDLE);
    this.stay(BREATH_SEC / 2);
  }

  private hold({ flow, holdSec, tips }: Exercise, side: Side): void {
    const startSec = this.durationSec;
    const tip = side.words(tips[side.index] ?? '');
    if (!flow) {
      this.narration.say(tip, startSec + 1);
      this.stay(holdSec);
      return;
    }
    const { beatSec, cues } = flow;
    const roundSec = beatSec * cues.length;
    const rounds = Math.round(holdSec / roundSec);
    const calledRounds = tip ? Math.min(2, Math.floor(rounds / 2)) : rounds;
    for (let beat = 0; beat < calledRounds * cues.length; beat++) {
      this.narration.say(
        side.words(cues[beat % cues.length]?.[0] ?? ''),
        startSec + beat * beatSec,
      );
    }
    this.narration.say(tip, startSec + calledRounds * roundSec + 1);
    const moves = cues.flatMap((cue) =>
      posesOf([cue]).map((pose, _, poses) => ({
        to: side.pose(pose),
        sec: beatSec / poses.length,
      })),
    );
    for (let round = 0; round < rounds; round++) this.play(moves);
  }

  private close(farewell: string): void {
    const farewellSec = Math.ceil(this.narration.lengthOf(farewell)) + BELL_SEC + 1;
    const endSec = Math.ceil((this.durationSec + farewellSec) / 60) * 60;
    this.narration.say(farewell, endSec - farewellSec);
    this.stay(endSec - this.durationSec);
  }
}
