import { defineConfig } from 'vitest/config';

const LONG = '**/*.long.test.ts';
const SYSTEM = '**/*.system.test.ts';
const ALL = '{core,backend,content,console}/src/**/*.test.ts';

const suites: Record<string, { include: string[]; exclude: string[] }> = {
  // Needs only Node.
  test: { include: [ALL], exclude: [LONG, SYSTEM] },
  // The API again, on PostgreSQL, and whatever needs system programs.
  system: { include: ['backend/src/**/*.test.ts'], exclude: [LONG] },
  long: { include: [`{core,backend,content}/src/${LONG}`], exclude: [] },
};

export default defineConfig(({ mode }) => ({
  test: {
    ...suites[mode],
    env: { TZ: 'UTC' },
    testTimeout: mode === 'long' ? 1_200_000 : 120_000,
    hookTimeout: 180_000,
    // Loading the server takes longer than most files' tests, and each file starts one of its own.
    isolate: mode === 'long',
    maxWorkers: '100%',
    fileParallelism: mode !== 'long',
  },
}));
