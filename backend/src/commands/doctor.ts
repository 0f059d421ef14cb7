import { checksFor } from '../doctor/checks';
import { within } from '../infra/deadline';
import { reasonOf } from '../infra/log';
import { doubtsAbout, readSettings } from '../infra/settings';
import { SetupError } from '../infra/setup-error';

const PATIENCE_SECONDS = 12;

export async function doctor(): Promise<void> {
  const settings = readSettings(process.env);
  const findings = await Promise.all(
    checksFor(settings).map(({ name, run }) =>
      within(PATIENCE_SECONDS, run()).then(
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
