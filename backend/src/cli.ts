import { program } from 'commander';
import { demo } from './commands/demo';
import { serve } from './commands/serve';
import { SetupError } from './infra/setup-error';

// Calendar arithmetic such as "14 days" must not follow the host's daylight saving.
process.env.TZ = 'UTC';

program.name('respite').description('The Respite server. Settings are environment variables.');
program
  .command('serve')
  .description('serve the API, the browser app and the console')
  .action(serve);
program.command('demo').description('serve on this machine only, with a demo company').action(demo);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(`respite: ${error.message}`);
  process.exit(1);
}
