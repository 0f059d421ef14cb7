import { starterLibrary, type StarterSession } from '@respite/core/catalog/starter-library';
import { LEVELS, type Category } from '@respite/core/catalog/vocabulary';
import { FilePathSource, Input, MP4 } from 'mediabunny';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { planLibrary } from './render/library';
import { LIBRARY } from './render/tools';
import { CLASSES } from './scripts';

const read = (file: string) => readFileSync(`${LIBRARY}/${file}`);
const catalogText = read('catalog.json').toString();
const { themes, programs, sessions } = starterLibrary.parse(JSON.parse(catalogText));
const inCategory = (category: Category) => sessions.filter((each) => each.category === category);
const planned = planLibrary(() => 0);

function cuesOf({ captions }: StarterSession) {
  const seconds = (time: string) => Date.parse(`1970-01-01T${time}Z`) / 1000;
  const cues = captions
    ? read(captions)
        .toString()
        .matchAll(/^(\S+) --> (\S+)\n(.+)$/gm)
    : [];
  return [...cues].map(([, start, end, text]) => ({
    startSec: seconds(start!),
    endSec: seconds(end!),
    text,
  }));
}

const chapterLengths = ({ chapters, durationSec }: StarterSession) =>
  chapters.map(({ title, startSec }, index) => ({
    title,
    sec: (chapters[index + 1]?.startSec ?? durationSec) - startSec,
  }));

describe.each(sessions)('$key', (session) => {
  it('has a recording of the stated length and kind, with its index at the front', async () => {
    const input = new Input({
      source: new FilePathSource(`${LIBRARY}/${session.media}`),
      formats: [MP4],
    });
    const tracks = await input.getTracks();
    const codecs = await Promise.all(tracks.map((track) => track.getCodec()));
    const lengths = await Promise.all(tracks.map((track) => track.computeDuration()));
    input.dispose();

    expect(codecs).toEqual(session.mediaType === 'video' ? ['avc', 'aac'] : ['aac']);
    for (const sec of lengths) expect(Math.abs(sec - session.durationSec)).toBeLessThan(0.1);
    const bytes = read(session.media);
    expect(bytes.toString('latin1', bytes.readUInt32BE(0) + 4, bytes.readUInt32BE(0) + 8)).toBe(
      'moov',
    );
  });

  it('captions every sentence of its script, in order and within its length', () => {
    const cues = cuesOf(session);
    const { lines } = planned.items.find((item) => item.session.key === session.key)!;
    expect(cues.map(({ text }) => text)).toEqual(lines.map(({ text }) => text));
    const times = [
      ...cues.flatMap(({ startSec, endSec }) => [startSec, endSec]),
      session.durationSec,
    ];
    expect(times).toEqual(times.toSorted((a, b) => a - b));
  });
});

describe.each(CLASSES)('the class $key', ({ key, exercises }) => {
  const session = sessions.find((each) => each.key === key)!;
  const cues = cuesOf(session);

  it('opens with a warning, warms up, and ends at rest', () => {
    expect(
      cues
        .slice(0, 6)
        .map(({ text }) => text)
        .join(' '),
    ).toContain('stop if anything hurts');
    expect([exercises[0].role, exercises.at(-1)!.role]).toEqual(['warm-up', 'rest']);
    expect(chapterLengths(session).at(-1)!.sec).toBeGreaterThanOrEqual(40);
  });

  it('has chapters from the start, each opened by the voice', () => {
    const [first, ...later] = session.chapters.map(({ startSec }) => startSec);
    expect(first).toBe(0);
    expect(cues.map(({ startSec }) => startSec)).toEqual(expect.arrayContaining(later));
    expect(Math.min(...chapterLengths(session).map(({ sec }) => sec))).toBeGreaterThanOrEqual(8);
  });

  it('gives the right side as long as the left', () => {
    const on = (side: string) =>
      chapterLengths(session)
        .filter(({ title }) => title.endsWith(side))
        .map(({ title, sec }) => [title.replace(side, ''), sec]);
    expect(on(', right')).toEqual(on(', left'));
  });
});

describe('the library', () => {
  it('was rendered from the scripts as they are now', () => {
    const untimed = ({ chapters, ...session }: StarterSession) => ({
      ...session,
      durationSec: 0,
      chapters: chapters.map((chapter) => ({ ...chapter, startSec: 0 })),
    });
    expect(sessions.map(untimed)).toEqual(planned.catalog.sessions.map(untimed));
    expect({ themes, programs }).toEqual({
      themes: planned.catalog.themes,
      programs: planned.catalog.programs,
    });
  });

  it('ships exactly the files that its catalog names, within 90 MB', () => {
    const files = readdirSync(LIBRARY, { recursive: true, encoding: 'utf8' }).filter((file) =>
      /\/.+\./.test(file),
    );
    expect(new Set(files)).toEqual(new Set(catalogText.match(/\w+\/[\w-]+\.\w+/g)));
    const bytes = files.reduce((sum, file) => sum + statSync(`${LIBRARY}/${file}`).size, 0);
    expect(bytes).toBeLessThanOrEqual(90e6);
  });

  it('leads through three levels in each of six yoga themes', () => {
    expect(themes.map(({ topic }) => topic)).toEqual([
      'Back tension',
      'Balance',
      'Strength',
      'Core',
      'Neck and shoulders',
      'Wind-down',
    ]);
    for (const { topic } of themes) {
      const { sessionKeys } = programs.find((program) => program.topic === topic)!;
      expect(sessionKeys.map((key) => sessions.find((each) => each.key === key)!.level)).toEqual(
        LEVELS,
      );
    }
  });

  it('has 18 different yoga classes of 5 to 10 minutes, from at least 35 poses', () => {
    const yoga = inCategory('yoga');
    const sequences = yoga.map(({ chapters }) =>
      chapters.map(({ title }) => title.replace(/, \w+$/, '')),
    );
    expect(new Set(sequences.map(String)).size).toBe(18);
    expect(new Set(sequences.flat()).size).toBeGreaterThanOrEqual(35);
    expect(yoga.filter(({ durationSec }) => durationSec < 300 || durationSec > 600)).toEqual([]);
    expect(yoga.filter(({ traits }) => traits.includes('no-mat')).length).toBeGreaterThanOrEqual(4);
  });

  it.each([
    ['back-tension-beginner', []],
    ['wind-down-beginner', ['no-wrists', 'no-kneeling']],
    ['balance-beginner', ['no-mat', 'no-wrists', 'no-kneeling']],
    ['neck-and-shoulders-beginner', ['no-mat', 'chair', 'no-wrists', 'no-kneeling']],
  ])('works out from its poses that %s is %j', (key, traits) => {
    expect(sessions.find((each) => each.key === key)!.traits).toEqual(traits);
  });

  it.each([
    [
      'meditation',
      ['Stress management', 'Concentration', 'Gratitude', 'Loving kindness', 'Deep sleep'],
    ],
    [
      'development',
      [
        'Self-confidence',
        'Self-esteem',
        'Stress-free productivity',
        'Memory',
        'Non-violent communication',
      ],
    ],
    ['sleep', ['Soundscapes', 'Soundscapes', 'Soundscapes', 'Music']],
  ] as const)('offers its %s topics as a program', (category, topics) => {
    expect(inCategory(category).map(({ topic }) => topic)).toEqual(topics);
    expect(programs.find((program) => program.category === category)!.sessionKeys).toEqual(
      inCategory(category).map(({ key }) => key),
    );
  });

  it('has sleep sounds of ten minutes', () => {
    expect(inCategory('sleep').map(({ durationSec }) => durationSec)).toEqual([600, 600, 600, 600]);
  });

  it('has six workouts of 3 to 5 minutes, over three objectives and every level', () => {
    const fitness = inCategory('fitness');
    expect(fitness.map(({ durationSec }) => durationSec >= 180 && durationSec <= 300)).toEqual(
      Array(6).fill(true),
    );
    expect(new Set(fitness.map(({ objective }) => objective)).size).toBe(3);
    expect(new Set(fitness.map(({ level }) => level))).toEqual(new Set(LEVELS));
  });

  it('labels everything spoken as synthetic and unreviewed', () => {
    const notices = sessions.filter(({ captions }) => captions).map(({ notice }) => notice);
    expect(notices).toEqual(
      Array(34).fill('Synthetic voice. Not reviewed by a teacher or clinician.'),
    );
  });
});
