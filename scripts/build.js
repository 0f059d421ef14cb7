// Builds the server, the browser app and the console.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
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

// The server sends these twins in place of the files. Over plain HTTP a browser takes only gzip.
const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
for (const folder of ['frontend/dist', 'console/dist']) {
  for (const name of readdirSync(folder, { recursive: true })) {
    if (!/\.(js|css|html|svg)$/.test(name)) continue;
    const text = readFileSync(`${folder}/${name}`);
    writeFileSync(`${folder}/${name}.gz`, gzipSync(text, { level: 9 }));
    writeFileSync(`${folder}/${name}.br`, brotliCompressSync(text, { params }));
  }
}
