import { program } from 'commander';
import manifest from '../../package.json' with { type: 'json' };
import { safeError } from './infra/log';
import { SetupError } from './infra/setup-error';

// Calendar arithmetic such as "14 days" must not follow the host's daylight saving.
process.env.TZ = 'UTC';

program
  .name('respite')
  .description('The Respite server. Settings are environment variables.')
  .version(manifest.version);
program
  .command('serve')
  .description('serve the API, the browser app and the console')
  .action(async () => (await import('./commands/serve')).serve());
program
  .command('demo')
  .description('serve on this machine only, with a demo company')
  .action(async () => (await import('./commands/demo')).demo());
program
  .command('doctor')
  .description('try the database, Redis, mail, storage and relay, and say what is wrong')
  .action(async () => (await import('./commands/doctor')).doctor());
program
  .command('rotate-key')
  .description('change from SECRET_KEY to NEW_SECRET_KEY')
  .option('--leaked', 'also replace the keys that it guarded, and end every sign-in')
  .action(async (options) => (await import('./commands/rotate-key')).rotateKey(options));
program
  .command('backup')
  .description('add a backup of the database and files to a folder, and delete old ones there')
  .argument('<folder>')
  .action(async (folder) => (await import('./commands/backup')).backup(folder));
program
  .command('restore')
  .description('put one backup into an empty database and file store')
  .argument('<backup>')
  .action(async (folder) => (await import('./commands/restore')).restore(folder));

try {
  await program.parseAsync();
} catch (error) {
  const { type, message, code, stack } = safeError(error);
  const fault = `${type}: ${message || code}${stack}`;
  console.error(`respite: ${error instanceof SetupError ? error.message : fault}`);
  process.exit(1);
}
