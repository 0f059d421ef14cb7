import { reportCrash } from '../../device/crashReports';
import { persistor, store } from '../../store';
import { userDataWiped } from '../../store/account';
import { persistOptions, queryClient } from '../queryClient';
import { catalogData } from './catalog';
import { chatData } from './chat';
import { playerData } from './player';
import { reminderData } from './reminder';
import type { UserData } from './types';

const features = [catalogData, chatData, playerData, reminderData];

export function countUnsent(): number {
  return features.reduce((sum, feature) => sum + (feature.countUnsent?.(store.getState()) ?? 0), 0);
}

/** One feature's failure must not leave the others' data on a shared phone. */
function wipeEach(chosen: UserData[]): Promise<unknown> {
  return Promise.all(chosen.map(({ wipe }) => Promise.resolve().then(wipe).catch(reportCrash)));
}

export async function wipeCare(): Promise<void> {
  await wipeEach(features.filter(({ isCare }) => isCare));
  queryClient.removeQueries();
}

export async function wipeUserData(): Promise<void> {
  await wipeEach(features);
  store.dispatch(userDataWiped());
  queryClient.clear();
  await Promise.all([persistor.flush(), persistOptions.persister.removeClient()]);
}
