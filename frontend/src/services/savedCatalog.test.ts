import { largeCatalog } from '@respite/core/catalog/test/large-catalog';
import { storage } from '../store/storage';
import { readSavedCatalog, saveCatalog } from './savedCatalog';

test('5,000 sessions are saved in parts that Android can read back', async () => {
  const large = largeCatalog(5000);
  large.sessions[0]!.description = '🧘'.repeat(600_000);
  await saveCatalog({ version: 'large', catalog: large });
  const parts = Object.values(await storage.getMany(await storage.getAllKeys()));
  // Encoding fails on half an emoji, and its length bounds the bytes of a part.
  const sizes = parts.map((part) => decodeURI(encodeURI(part ?? '')).length * 3);
  expect(Math.max(...sizes)).toBeLessThan(2 * 1024 * 1024);
  expect(
    JSON.stringify(await readSavedCatalog()) ===
      JSON.stringify({ version: 'large', catalog: large }),
  ).toBe(true);
});
