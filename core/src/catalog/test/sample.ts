import type { Catalog, Program, Session } from '../entities';
import { type Library, libraryOf, type Practice } from '../library';
import type { Feel } from '../vocabulary';

/** A ten-minute beginner yoga class, unless told otherwise. */
export function sampleSession(id: string, changes: Partial<Session> = {}): Session {
  return {
    id,
    title: id,
    description: '',
    category: 'yoga',
    topic: 'Back tension',
    level: 'beginner',
    objective: null,
    programId: null,
    expertId: 'expert',
    mediaType: 'video',
    mediaKey: `media/${id}.mp4`,
    durationSec: 600,
    sizeBytes: 1000,
    coverUrl: null,
    areas: [],
    traits: [],
    props: [],
    caution: null,
    notice: null,
    chapters: [],
    hasCaptions: false,
    published: true,
    ...changes,
  };
}

/** With a theme for each yoga topic, and a program for each `programId`. */
export function sampleCatalog(sessions: Session[]): Catalog {
  const programs = new Map<string, Program>();
  for (const { id, programId, category, topic, expertId } of sessions) {
    if (!programId) continue;
    programs.set(programId, {
      id: programId,
      title: programId,
      description: '',
      category,
      topic,
      level: null,
      objective: null,
      expertId,
      coverUrl: null,
      published: true,
      sessionIds: [...(programs.get(programId)?.sessionIds ?? []), id],
    });
  }
  const topics = sessions.filter(({ category }) => category === 'yoga').map(({ topic }) => topic);
  return {
    sessions,
    programs: [...programs.values()],
    themes: [...new Set(topics)].map((topic) => ({
      id: topic,
      topic,
      purpose: `For ${topic.toLowerCase()}`,
      coverUrl: null,
    })),
    experts: [{ id: 'expert', displayName: 'Sample Teacher', bio: '', photoUrl: null }],
  };
}

export const sampleLibrary = (sessions: Session[]): Library => libraryOf(sampleCatalog(sessions));

/** `feels` is newest first. */
export function samplePractice(completed: string[], feels: Record<string, Feel> = {}): Practice {
  return {
    completedIds: new Set(completed),
    traits: [],
    feedback: Object.entries(feels).map(([sessionId, feel]) => ({
      sessionId,
      feel,
      givenAt: '2027-02-01T08:00:00.000Z',
    })),
  };
}
