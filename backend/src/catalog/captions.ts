import { ApiError } from '@respite/core/api/error';
import { cue, type Cue, MAX_CUES } from '@respite/core/catalog/entities';

/** Hours are optional in WebVTT; SRT writes a comma, and editors by hand use either. */
const TIME = String.raw`(?:(\d{1,3}):)?([0-5]?\d):([0-5]\d)(?:[.,](\d{1,3}))?`;
const TIMING = new RegExp(String.raw`^${TIME} ?--> ?${TIME}(?: |$)`);
/** Styling only, so that a spoken "x < 3" stays. */
const MARKUP = /<\/?(?:[biuc]|v|font|lang|ruby|rt|\d[\d:.]+)(?:[ .][^<>]*)?>|\{\\[^{}]*\}/gi;
const ENTITIES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', nbsp: ' ' };

const refusal = (message: string): ApiError => new ApiError(400, 'captions_invalid', message);

function secondsOf([hours = '0', minutes, seconds, fraction = '0']: (
  string | undefined
)[]): number {
  return Number(`${Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds)}.${fraction}`);
}

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw refusal('These captions are not UTF-8 text. Save the file as UTF-8 and try again.');
  }
}

/** The words between one timing line and the next. */
function spokenIn(lines: string[], followed: boolean): string {
  const start = lines.findIndex(Boolean);
  // The next cue's number or name, and any comment, come after an empty line.
  const end = lines.indexOf('', start);
  let spoken = lines.slice(start, end < 0 ? undefined : end);
  const unseparated = followed && end < 0;
  if (unseparated && (start > 0 || /^\d+$/.test(spoken.at(-1) ?? ''))) spoken = spoken.slice(0, -1);
  return spoken
    .join('\n')
    .replace(MARKUP, '')
    .replace(/&(amp|lt|gt|quot|nbsp);/g, (_, name: string) => ENTITIES[name] ?? '')
    .trim();
}

/** Reads a WebVTT or SRT file into plain-text cues, in order. */
export function readCaptions(bytes: Uint8Array): Cue[] {
  const lines = decode(bytes)
    .normalize()
    .split(/\r\n|\r|\n/)
    .map((line) => line.replace(/\s+/g, ' ').trim());
  const timingRows = lines.flatMap((line, row) =>
    line.includes('-->') && /^\d/.test(line) ? [row] : [],
  );
  if (timingRows.length > MAX_CUES) throw refusal(`Use at most ${MAX_CUES} captions.`);

  const cues = timingRows.flatMap((row, at) => {
    const problem = (what: string): ApiError => refusal(`Line ${row + 1}: ${what}`);
    const times = TIMING.exec(lines[row] ?? '');
    if (!times) throw problem('write the times as 00:01:05.000 --> 00:01:09.500.');
    const next = timingRows[at + 1];
    const text = spokenIn(lines.slice(row + 1, next), next !== undefined);
    if (!text) return [];
    const read = cue.safeParse({
      startSec: secondsOf(times.slice(1, 5)),
      endSec: secondsOf(times.slice(5, 9)),
      text,
    });
    if (!read.success) throw problem(read.error.issues[0]?.message ?? '');
    if (read.data.endSec < read.data.startSec) throw problem('this caption ends before it starts.');
    return [read.data];
  });
  if (cues.length === 0)
    throw refusal('No captions were found. Use a WebVTT or SRT file in UTF-8.');
  return cues.sort((a, b) => a.startSec - b.startSec);
}
