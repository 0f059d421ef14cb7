import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { notifications } from '../../device/notifications';

/** Opens the screen that a tapped notification names. */
export function NotificationLinks(): ReactNode {
  const open = useEffectEvent(useLinkTo());
  useEffect(() => notifications.onOpen((path) => open(path)), []);
  return null;
}
