import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../components/Menu';
import { permissions } from '../../device/permissions';
import type { PermissionState } from '../../device/permissions.types';
import { useOnForeground } from '../../hooks/useOnForeground';

/** Reminders are always scheduled. This only says whether the phone will show them. */
export function RemindersRow(): ReactNode {
  const { t } = useTranslation('booking');
  const [state, setState] = useState<PermissionState>('granted');
  // Android tells of a block only in answer to a request, which itself brings the app to the foreground.
  const learn = (next: PermissionState) =>
    setState((was) => (was === 'blocked' && next === 'askable' ? was : next));
  useOnForeground(() => void permissions.check('notifications').then(learn));

  async function allow() {
    if (state === 'blocked') await permissions.openSettings?.();
    else setState(await permissions.request('notifications'));
  }

  const allowed = state === 'granted';
  return (
    <MenuRow
      icon={allowed ? 'bell-check-outline' : 'bell-off-outline'}
      title={t(allowed ? 'reminders.on' : 'reminders.turnOn')}
      detail={t(state === 'blocked' ? 'reminders.blocked' : 'reminders.when')}
      onPress={allowed ? undefined : allow}
    />
  );
}
