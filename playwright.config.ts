import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'e2e',
  projects: [
    { name: 'quick', testIgnore: '*.long.spec.ts' },
    { name: 'long', testMatch: '*.long.spec.ts', timeout: 1_200_000 },
    { name: 'screenshots', testDir: 'e2e/screens', timeout: 600_000 },
  ],
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM ?? execSync('which chromium').toString().trim(),
      args: [
        '--use-fake-device-for-media-stream',
        '--allow-loopback-in-peer-connection',
        '--autoplay-policy=no-user-gesture-required',
      ],
    },
  },
});
