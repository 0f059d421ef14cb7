import { useEffect, type ReactNode } from 'react';
import { navigate, navigationRef } from '../../navigation/navigate';
import { store } from '../../store';
import { callLeft } from '../../store/call';

/** Opens the call that the app was killed in, one tap from being back. */
export function CallEffects(): ReactNode {
  useEffect(() => {
    const { ongoing } = store.getState().call;
    if (!ongoing) return;
    store.dispatch(callLeft());
    if (Date.now() < ongoing.closesAt && navigationRef.getCurrentRoute()?.name !== 'Call') {
      navigate('Call', { appointmentId: ongoing.appointmentId });
    }
  }, []);
  return null;
}
