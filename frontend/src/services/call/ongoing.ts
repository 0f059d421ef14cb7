import { tabs } from '../../device/tabs';
import { persistor, store } from '../../store';
import { callEntered, callLeft } from '../../store/call';

const LOCK = 'call';

/** Notes on disk that a call is on, until the returned function is called. */
export function noteCall(appointmentId: string, closesAt: number): () => void {
  let release = (): void => undefined;
  const over = new Promise<void>((resolve) => (release = resolve));
  void tabs.exclusively(LOCK, () => over);
  store.dispatch(callEntered({ appointmentId, closesAt }));
  void persistor.flush();
  return () => {
    release();
    store.dispatch(callLeft());
  };
}

/** The appointment whose call the app was killed in, once. A call in another tab is left alone. */
export async function takeInterruptedCall(): Promise<string | undefined> {
  const { ongoing } = store.getState().call;
  if (!ongoing || (await tabs.isBusy(LOCK))) return undefined;
  store.dispatch(callLeft());
  return Date.now() < ongoing.closesAt ? ongoing.appointmentId : undefined;
}
