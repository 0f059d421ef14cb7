import type { StarterLibrary } from '@respite/core/catalog/starter-library';
import { THEMES } from '../scripts';
import { classItem, Pictures, type Item } from './items';
import type { SpeechLength } from './timeline';

const EXPERT = {
  displayName: 'Respite',
  bio: 'The sessions that come with the app. They are made by computer, with a synthetic voice and a drawn figure, and no teacher or clinician has reviewed them.',
};

/** Lays out every script, given how long its sentences take to say. */
export function planLibrary(speechLength: SpeechLength): {
  catalog: StarterLibrary;
  items: Item[];
  pictures: Pictures;
} {
  const pictures = new Pictures();
  const items = THEMES.flatMap(({ title, classes }) =>
    classes.map((script) =>
      classItem(
        script,
        { category: 'yoga', topic: title, objective: null },
        pictures,
        speechLength,
      ),
    ),
  );
  const catalog: StarterLibrary = {
    expert: EXPERT,
    themes: THEMES.map(({ key, title, description, cover }) => ({
      key,
      topic: title,
      purpose: description,
      cover: pictures.ofExercise(cover),
    })),
    programs: THEMES.map(({ key, title, description, cover, classes }) => ({
      key,
      category: 'yoga',
      title,
      description,
      topic: title,
      level: null,
      objective: null,
      cover: pictures.ofExercise(cover),
      sessionKeys: classes.map((script) => script.key),
    })),
    sessions: items.map(({ session }) => session),
  };
  return { catalog, items, pictures };
}
