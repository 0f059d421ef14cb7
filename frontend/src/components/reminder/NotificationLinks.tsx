import { useEffect, type ReactNode } from 'react';
import { notifications } from '../../device/notifications';
import { openPath } from '../../navigation/linking';

/** Opens the screen that a tapped notification names. */
export function NotificationLinks(): ReactNode {
  useEffect(() => notifications.onOpen(openPath), []);
  return null;
}
