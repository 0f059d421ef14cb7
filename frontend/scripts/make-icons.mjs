// Draws the app's mark, a sun at rest in a hammock, for the phones and the browser.
import { mkdir, writeFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';

const GRADIENT = ['#667EEA', '#764BA2'];

// On Android's canvas of 108, of which a launcher shows the middle 72.
const SUN = 'M54 34.5a11 11 0 1 1 0 22a11 11 0 1 1 0-22z';
const HAMMOCK =
  'M31.9 54.6Q31 51.6 33.6 53.3C40 59.5 46 63 54 63S68 59.5 74.4 53.3Q77 51.6 76.1 54.6C72.5 66 64 73 54 73S35.5 66 31.9 54.6z';
const MARK = SUN + HAMMOCK;

function svg({ size = 72, corner = 0 }) {
  const origin = (108 - size) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${origin} ${origin} ${size} ${size}">
  <linearGradient id="sky" x2="1" y2="1"><stop stop-color="${GRADIENT[0]}"/><stop offset="1" stop-color="${GRADIENT[1]}"/></linearGradient>
  <rect x="${origin}" y="${origin}" width="${size}" height="${size}" rx="${corner}" fill="url(#sky)"/>
  <path d="${MARK}" fill="#fff"/>
</svg>
`;
}

function androidMark(dp, size) {
  const shift = (size - 108) / 2;
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp" android:height="${dp}dp" android:viewportWidth="${size}" android:viewportHeight="${size}">
    <group android:translateX="${shift}" android:translateY="${shift}">
        <path android:fillColor="#FFFFFF" android:pathData="${MARK}" />
    </group>
</vector>
`;
}

const androidBackground = `<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="315" android:startColor="${GRADIENT[0]}" android:endColor="${GRADIENT[1]}" />
</shape>
`;

async function save(path, contents) {
  const file = new URL(`../${path}`, import.meta.url);
  await mkdir(new URL('.', file), { recursive: true });
  await writeFile(file, contents);
}

const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM ?? '/usr/bin/chromium',
});

async function savePng(path, pixels, shape = {}) {
  const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
  await page.setContent(`<style>body{margin:0}svg{display:block}</style>${svg(shape)}`);
  // The App Store refuses an icon with transparency, so only the rounded ones have any.
  await save(path, await page.screenshot({ omitBackground: Boolean(shape.corner) }));
}

const ROUNDED = { corner: 16 };
const DRAWABLES = 'android/app/src/main/res/drawable';
const IMAGES = 'ios/Respite/Images.xcassets';

await save(`${DRAWABLES}/ic_launcher_background.xml`, androidBackground);
await save(`${DRAWABLES}/ic_launcher_foreground.xml`, androidMark(108, 108));
await save(`${DRAWABLES}/ic_notification.xml`, androidMark(24, 50));
await savePng(`${IMAGES}/AppIcon.appiconset/icon.png`, 1024);
await savePng(`${IMAGES}/LaunchMark.imageset/mark@2x.png`, 192, ROUNDED);
await savePng(`${IMAGES}/LaunchMark.imageset/mark@3x.png`, 288, ROUNDED);
await save('public/favicon.svg', svg({ size: 62, corner: 14 }));
await savePng('public/apple-touch-icon.png', 180);
await savePng('public/icon-192.png', 192, ROUNDED);
await savePng('public/icon-512.png', 512, ROUNDED);
await savePng('public/icon-maskable-512.png', 512, { size: 84 });
await browser.close();
