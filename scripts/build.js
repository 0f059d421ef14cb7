// Builds the server, the browser app and the console.
import { execSync } from 'node:child_process';
import { readFileSync, rmSync } from 'node:fs';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

rmSync('backend/dist', { recursive: true, force: true });
await build({
  entryPoints: ['backend/src/cli.ts'],
  outdir: 'backend/dist/server',
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  external: Object.keys(dependencies),
});
execSync('npm run build -w frontend -w console -- --logLevel error', { stdio: 'inherit' });
