import type { StarterLibrary } from '@respite/core/catalog/starter-library';
import type { Category } from '@respite/core/catalog/vocabulary';
import { OBJECTIVES, THEMES } from '../scripts';
import { development } from '../scripts/development';
import { meditation } from '../scripts/meditation';
import type { Course, Series } from '../scripts/script';
import { sleep } from '../scripts/sleep';
import { classItem, sleepItem, talkItem, type Grouping, type Item, type Studio } from './items';
import { Pictures } from './pictures';
import type { SpeechLength } from './timeline';

const EXPERT = {
  displayName: 'Respite',
  bio: 'The sessions that come with the app. They are made by computer, with a synthetic voice and a drawn figure, and no teacher or clinician has reviewed them.',
};

interface Shelf {
  program: Omit<StarterLibrary['programs'][number], 'sessionKeys' | 'level'>;
  items: Item[];
}

function courseShelf(course: Course, category: Category, studio: Studio): Shelf {
  const { key, title, description, cover, classes } = course;
  const grouping: Grouping =
    category === 'fitness'
      ? { category, topic: 'Short workouts', objective: title }
      : { category, topic: title, objective: null };
  return {
    program: { key, title, description, ...grouping, cover: studio.pictures.ofExercise(cover) },
    items: classes.map((script) => classItem(script, grouping, studio)),
  };
}

function seriesShelf<Session>(
  { sessions, cover, ...series }: Series<Session>,
  category: Category,
  studio: Studio,
  toItem: (session: Session, studio: Studio, category: Category) => Item,
): Shelf {
  return {
    program: { ...series, category, objective: null, cover: studio.pictures.ofMotif(cover) },
    items: sessions.map((session) => toItem(session, studio, category)),
  };
}

/** Lays out every script, given how long its sentences take to say. */
export function planLibrary(speechLength: SpeechLength): {
  catalog: StarterLibrary;
  items: Item[];
  pictures: Pictures;
} {
  const studio = { pictures: new Pictures(), speechLength };
  const themes = THEMES.map((theme) => courseShelf(theme, 'yoga', studio));
  const shelves = [
    ...themes,
    seriesShelf(meditation, 'meditation', studio, talkItem),
    seriesShelf(sleep, 'sleep', studio, sleepItem),
    seriesShelf(development, 'development', studio, talkItem),
    ...OBJECTIVES.map((objective) => courseShelf(objective, 'fitness', studio)),
  ];
  const items = shelves.flatMap((shelf) => shelf.items);
  const catalog: StarterLibrary = {
    expert: EXPERT,
    themes: themes.map(({ program: { key, topic, description, cover } }) => ({
      key,
      topic,
      purpose: description,
      cover,
    })),
    programs: shelves.map((shelf) => ({
      ...shelf.program,
      level: null,
      sessionKeys: shelf.items.map(({ session }) => session.key),
    })),
    sessions: items.map(({ session }) => session),
  };
  return { catalog, items, pictures: studio.pictures };
}
