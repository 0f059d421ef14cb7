import { execFile } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import plist from 'plist';

export const PLATFORMS = ['ios', 'android'];

export const inApp = (...parts) => resolve(import.meta.dirname, '../..', ...parts);

export const read = (path) => readFileSync(inApp(path), 'utf8');

export const readPlist = (name) => plist.parse(read(`ios/Respite/${name}`));

/** The first group of each match. */
export const found = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

export function emptyFolder(name) {
  const folder = join(inApp('../.cache/native'), name);
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  return folder;
}

export async function run(program, args) {
  const options = { cwd: inApp(), maxBuffer: 64 * 1024 * 1024 };
  return (await promisify(execFile)(program, args, options)).stdout;
}

export const reactNative = (...args) =>
  run(process.execPath, [inApp('../node_modules/react-native/cli.js'), ...args]);
