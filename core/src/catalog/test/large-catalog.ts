import type { Catalog } from '../entities';
import { AREAS, CATEGORIES, LEVELS } from '../vocabulary';
import { sampleCatalog, sampleSession } from './sample';

const MOODS = 'Gentle Quiet Steady Morning Evening Deep Bright Slow Easy Grounding Warm'.split(' ');
const SUBJECTS =
  'breath stretch flow pause release focus rest reset walk shoulders kindness ease calm'.split(' ');
const TOPICS = ['Back tension', 'Balance', 'Strength', 'Core', 'Stress', 'Gratitude', 'Memory'];
const SYLLABLES = 'ka lo mi ra su ten vi no pe da shi ur el bo gan fi zu'.split(' ');

const turn = <Item>(items: readonly Item[], at: number): Item =>
  items[Math.floor(at) % items.length]!;

/** Each title has a made-up word, so that search meets more distinct words than real titles hold. */
export function largeCatalog(count: number): Catalog {
  const sessions = Array.from({ length: count }, (_, at) => {
    const category = turn(CATEGORIES, at);
    const word = [0, 1, 2].map((place) => turn(SYLLABLES, at / SYLLABLES.length ** place)).join('');
    return sampleSession(`session-${at}`, {
      category,
      title: `${turn(MOODS, at)} ${turn(SUBJECTS, at)} ${word}`,
      description: 'A few unhurried minutes to come back to yourself. '.repeat(3),
      topic: turn(TOPICS, at),
      level: turn(LEVELS, at),
      objective: category === 'fitness' ? turn(['Build strength', 'Raise energy'], at) : null,
      areas: [turn(AREAS, at / 5)],
      durationSec: 180 + (at % 23) * 60,
      chapters: Array.from({ length: category === 'yoga' ? 12 : 0 }, (_, pose) => ({
        startSec: pose * 15,
        title: `${turn(MOODS, at + pose)} fold`,
        easier: 'Bend your knees, and rest your hands on a chair.',
        pictureUrl: null,
      })),
    });
  });
  return sampleCatalog(sessions);
}
