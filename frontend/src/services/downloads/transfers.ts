import type { Session } from '@respite/core/catalog/entities';
import { t } from 'i18next';
import { createSignal } from '../../components/signal';
import { toast } from '../../components/toast';
import { reportCrash } from '../../device/crashReports';
import { DiskFullError } from '../../device/files.types';
import { takingTurns } from '../../device/turns';
import { store } from '../../store';
import { downloadOf, removeStored, removeStrayFiles, storeSession } from './stored';

/** A download that is waiting, running or has failed. */
export interface Transfer {
  session: Session;
  receivedBytes: number;
  failure?: 'diskFull' | 'interrupted';
  stop: AbortController;
}

let transfers: Transfer[] = [];
const shown = createSignal<Transfer[]>();
const publish = (changed: Transfer[]): void => shown.set((transfers = changed));

/** One at a time, in order, so that a program's first class is ready first. */
const inTurn = takingTurns('downloads');
const enqueue = (work: () => Promise<unknown>): Promise<unknown> => inTurn(work).catch(reportCrash);

async function run({ session, stop }: Transfer): Promise<void> {
  const update = (change: Partial<Transfer>): void =>
    publish(transfers.map((one) => (one.stop === stop ? { ...one, ...change } : one)));
  try {
    await storeSession(session, {
      signal: stop.signal,
      onProgress: (receivedBytes) => update({ receivedBytes }),
    });
    publish(transfers.filter((one) => one.stop !== stop));
  } catch (error) {
    await removeStrayFiles().catch(reportCrash);
    if (stop.signal.aborted) return;
    const failure = error instanceof DiskFullError ? 'diskFull' : 'interrupted';
    update({ failure, receivedBytes: 0 });
    toast.error(t(`player:downloads.${failure}`));
  }
}

/** Also retries those that failed. */
export function startDownloads(sessions: Session[]): void {
  for (const session of sessions) {
    const earlier = transfers.find((one) => one.session.id === session.id);
    if ((earlier && !earlier.failure) || downloadOf(store.getState().player.downloads, session))
      continue;
    const transfer = { session, receivedBytes: 0, stop: new AbortController() };
    publish([...transfers.filter((one) => one !== earlier), transfer]);
    void enqueue(() => run(transfer));
  }
}

export function cancelDownloads(sessions: Session[]): void {
  const ids = sessions.map(({ id }) => id);
  transfers.forEach(({ session, stop }) => ids.includes(session.id) && stop.abort());
  publish(transfers.filter(({ stop }) => !stop.signal.aborted));
}

/** Clears what a kill left behind. It waits in line, so no running download is touched. */
export function tidyDownloads(): Promise<unknown> {
  return enqueue(removeStrayFiles);
}

export async function wipeDownloads(): Promise<void> {
  cancelDownloads(transfers.map(({ session }) => session));
  await enqueue(async () => {
    await removeStrayFiles();
    await removeStored(Object.keys(store.getState().player.downloads));
  });
}

export function useTransfers(): Transfer[] {
  return shown.useValue() ?? transfers;
}
