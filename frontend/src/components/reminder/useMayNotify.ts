import { useState } from 'react';
import { notifications } from '../../device/notifications';
import { permissions } from '../../device/permissions';
import { useOnForeground } from '../../hooks/useOnForeground';

/** Allowed until a phone is found to say otherwise. It looks again at each return to the app. */
export function useMayNotify(): { allowed: boolean; check: () => Promise<void> } {
  const [allowed, setAllowed] = useState(true);
  async function check() {
    if (notifications.available)
      setAllowed((await permissions.check('notifications')) === 'granted');
  }
  useOnForeground(check);
  return { allowed, check };
}
