import { inviteFirstOperator } from '../accounts/first-operator';
import { holdsDemo } from '../demo/company';
import { doubtsAbout, isTrial, readSettings } from '../infra/settings';
import { SetupError } from '../infra/setup-error';
import { startServer } from '../server';
import { startSubjects } from '../start-subjects';
import { stopOnSignal } from './until-stopped';

export async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const server = await startServer(settings, {
    async prepare(services) {
      if (!isTrial(settings) && (await holdsDemo(services.db))) {
        throw new SetupError(
          'This database holds the demo accounts, whose password is public. Use an empty one.',
        );
      }
      await startSubjects(services);
      await inviteFirstOperator(services);
    },
  });
  stopOnSignal(server);
  for (const doubt of doubtsAbout(settings)) server.services.log.warn(doubt);
  server.services.log.info(`Respite is listening at ${server.services.publicUrl}`);
}
