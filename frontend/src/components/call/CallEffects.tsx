import { useEffect, type ReactNode } from 'react';
import { navigate, navigationRef } from '../../navigation/navigate';
import { takeInterruptedCall } from '../../services/call/ongoing';

/** Opens the call that the app was killed in, one tap from being back. */
export function CallEffects(): ReactNode {
  useEffect(() => {
    void takeInterruptedCall().then((appointmentId) => {
      if (appointmentId && navigationRef.getCurrentRoute()?.name !== 'Call') {
        navigate('Call', { appointmentId });
      }
    });
  }, []);
  return null;
}
