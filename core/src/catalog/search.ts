import Fuse from 'fuse.js';
import { slicesOf } from '../plain/slices';
import type { Program, Session } from './entities';
import type { Library } from './library';

export type Listing = Session | Program;
export type Search = (query: string) => Promise<Listing[]>;

/** Lets the interface handle a key press between two slices of work. */
type Pause = () => Promise<void>;

const LISTINGS_PER_SLICE = 200;
const WORDS_PER_SLICE = 500;
const MAX_QUERY_WORDS = 8;
const FILLERS = new Set(['a', 'an', 'and', 'for', 'in', 'my', 'of', 'on', 'the', 'to', 'with']);
const WEIGHT = { title: 4, subject: 2, detail: 1 };

const wordsOf = (text: string): string[] =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .split(/[\s!-/:-@[-`{-~–—“”·]+/)
    .filter(Boolean);

function fieldsOf(library: Library, listing: Listing): [text: string, weight: number][] {
  const details = [library.expertById.get(listing.expertId)?.displayName, listing.level];
  if ('chapters' in listing) {
    details.push(
      ...listing.areas,
      ...listing.traits,
      ...listing.chapters.map(({ title }) => title),
    );
  }
  return [
    [details.join(' '), WEIGHT.detail],
    [[listing.topic, listing.objective, listing.category].join(' '), WEIGHT.subject],
    [listing.title, WEIGHT.title],
  ];
}

/**
 * Fuse compares a typed word with the catalog's distinct words, not with every listing, which is
 * many times less work. A word that begins a real one is taken at its word, so "core" does not
 * bring "more". Every typed word must match.
 */
export async function createSearch(library: Library, pause: Pause): Promise<Search> {
  const weightsByWord = new Map<string, Map<Listing, number>>();
  for (const slice of slicesOf([...library.programs, ...library.sessions], LISTINGS_PER_SLICE)) {
    await pause();
    for (const listing of slice) {
      for (const [text, weight] of fieldsOf(library, listing)) {
        for (const word of wordsOf(text)) {
          weightsByWord.set(word, (weightsByWord.get(word) ?? new Map()).set(listing, weight));
        }
      }
    }
  }
  const vocabulary = [...weightsByWord.keys()];
  const spellers = slicesOf(vocabulary, WORDS_PER_SLICE).map(
    (words) => new Fuse(words, { threshold: 0.34, distance: 12, includeScore: true }),
  );

  async function meaningsOf(typed: string): Promise<string[]> {
    const begun = vocabulary.filter((word) => word.startsWith(typed));
    if (begun.length > 0 || typed.length < 4) return begun;
    const guesses = [];
    for (const speller of spellers) {
      await pause();
      guesses.push(...speller.search(typed));
    }
    const best = guesses.reduce((least, { score = 0 }) => Math.min(least, score), 1);
    return guesses.filter(({ score = 0 }) => score <= best + 0.05).map(({ item }) => item);
  }

  return async (query) => {
    const typed = wordsOf(query).slice(0, MAX_QUERY_WORDS);
    const telling = typed.filter((word) => !FILLERS.has(word));
    let scores: Map<Listing, number> | undefined;
    for (const word of telling.length > 0 ? telling : typed) {
      const narrowed = new Map<Listing, number>();
      for (const meaning of await meaningsOf(word)) {
        weightsByWord.get(meaning)?.forEach((weight, listing) => {
          const before = scores ? scores.get(listing) : 0;
          if (before === undefined) return;
          narrowed.set(listing, Math.max(narrowed.get(listing) ?? 0, before + weight));
        });
      }
      scores = narrowed;
      await pause();
    }
    return [...(scores ?? [])].sort((a, b) => b[1] - a[1]).map(([listing]) => listing);
  };
}
