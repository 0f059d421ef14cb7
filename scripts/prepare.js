// npm runs this when it packs the project or installs it from a git URL, and both need a build.
// It also runs it after installing dependencies in a checkout, which does not.
import { execSync } from 'node:child_process';
import { realpathSync } from 'node:fs';

const { INIT_CWD, npm_command: command, ...inherited } = process.env;

if (command === 'pack' || realpathSync(INIT_CWD) !== process.cwd()) {
  // The outer command's options, such as --global or --dry-run, are not meant for these.
  const outerOptions = /^npm_config_(global|location|prefix|dry_run|omit|json)$/;
  const env = Object.fromEntries(
    Object.entries(inherited).filter(([name]) => !outerOptions.test(name)),
  );
  // Scripts read the tarball's name from the standard output of `npm pack --silent`.
  execSync('node scripts/install.js && npm run build', { env, stdio: ['ignore', 2, 2] });
}
