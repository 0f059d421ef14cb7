import type { Catalog } from '@respite/core/catalog/entities';
import { storage } from '../store/storage';

export interface VersionedCatalog {
  version: string;
  catalog: Catalog;
}

/** Raise the number when the saved shape changes: the catalog is then downloaded afresh. */
const PREFIX = 'catalog1/';
const COUNT = `${PREFIX}count`;
/** Android reads a row through a 2 MB window, and a character takes up to three bytes. */
const PART_LENGTH = 500_000;

const partKeys = (count: number): string[] =>
  Array.from({ length: count }, (_, at) => `${PREFIX}${at}`);

/** Kept apart from the other saved queries, which are all written again whenever one changes. */
export async function saveCatalog(saved: VersionedCatalog): Promise<void> {
  // Escaped, so that no part ends in half an emoji, which storage would not give back.
  const json = JSON.stringify(saved).replace(
    /[\ud800-\udfff]/g,
    (half) => `\\u${half.charCodeAt(0).toString(16)}`,
  );
  const keys = partKeys(Math.ceil(json.length / PART_LENGTH));
  const parts = keys.map((key, at) => [key, json.slice(at * PART_LENGTH, (at + 1) * PART_LENGTH)]);
  await storage.setMany({ ...Object.fromEntries(parts), [COUNT]: String(keys.length) });
}

export async function readSavedCatalog(): Promise<VersionedCatalog | undefined> {
  const keys = partKeys(Number(await storage.getItem(COUNT)));
  if (keys.length === 0) return undefined;
  const parts = await storage.getMany(keys);
  return JSON.parse(keys.map((key) => parts[key]).join('')) as VersionedCatalog;
}

export async function removeSavedCatalog(): Promise<void> {
  await storage.removeMany((await storage.getAllKeys()).filter((key) => key.startsWith(PREFIX)));
}
