import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

const DISABLED_FEATURES = [
  // Each context would draw an address bar's popups, which doubles the time of a short test.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // Chromium takes only the last such list, so this repeats what Playwright's own turns off.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SuppressFullscreenFromUnfocusedView',
  'ThirdPartyStoragePartitioning',
];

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
        `--disable-features=${DISABLED_FEATURES.join()}`,
      ],
    },
  },
});
