import { setTimeout } from 'node:timers/promises';
import { checksFor } from '../doctor/checks';
import { reasonOf } from '../infra/log';
import { doubtsAbout, readSettings } from '../infra/settings';
import { SetupError } from '../infra/setup-error';

const PATIENCE_SECONDS = 12;

async function giveUp(): Promise<never> {
  await setTimeout(PATIENCE_SECONDS * 1000);
  throw new SetupError(`No answer in ${PATIENCE_SECONDS} seconds.`);
}

export async function doctor(): Promise<void> {
  const settings = readSettings(process.env);
  const findings = await Promise.all(
    checksFor(settings).map(({ name, run }) =>
      Promise.race([run(), giveUp()]).then(
        (text) => ({ verdict: 'ok', name, text }),
        (error: unknown) => {
          const text = error instanceof SetupError ? error.message : reasonOf(error);
          return { verdict: 'FAIL', name, text };
        },
      ),
    ),
  );
  for (const text of doubtsAbout(settings))
    findings.push({ verdict: 'note', name: 'Settings', text });
  const lines = findings.map(
    ({ verdict, name, text }) => `${verdict.padEnd(6)}${name.padEnd(10)}${text}\n`,
  );
  // A service that never answered still holds a connection open.
  const failed = findings.some(({ verdict }) => verdict === 'FAIL');
  process.stdout.write(lines.join(''), () => process.exit(failed ? 1 : 0));
}
