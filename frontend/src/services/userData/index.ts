import { reportCrash } from '../../device/crashReports';
import { persistor, store } from '../../store';
import { userDataWiped } from '../../store/account';
import { persistOptions, queryClient } from '../queryClient';
import { catalogData } from './catalog';
import { chatData } from './chat';
import { playerData } from './player';
import { reminderData } from './reminder';

const features = [catalogData, chatData, playerData, reminderData];

export function countUnsent(): number {
  return features.reduce((sum, feature) => sum + (feature.countUnsent?.(store.getState()) ?? 0), 0);
}

export async function wipeUserData(): Promise<void> {
  // One feature's failure must not leave the others' data on a shared phone.
  await Promise.all(features.map(({ wipe }) => Promise.resolve().then(wipe).catch(reportCrash)));
  store.dispatch(userDataWiped());
  queryClient.clear();
  await Promise.all([persistor.flush(), persistOptions.persister.removeClient()]);
}
