import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTime, momentOfTime } from '../../device/locale';
import { useUser } from '../../services/account';
import { useAppSelector } from '../../store';
import { askToNotify } from '../account/ReminderChoice';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { useMayNotify } from './useMayNotify';

/** For a reminder that was chosen on another device, so that this one has never asked. */
export function ReminderOffer(): ReactNode {
  const { t } = useTranslation('progress', { keyPrefix: 'reminder' });
  const { reminderTime } = useUser();
  const asked = useAppSelector(({ preferences }) => preferences.askedToNotify);
  const { allowed } = useMayNotify();
  if (!reminderTime || asked || allowed) return null;
  return (
    <Notice
      icon="bell-outline"
      message={t('offer', { time: formatTime(momentOfTime(reminderTime)) })}
    >
      <Button compact variant="outline" label={t('allow')} onPress={askToNotify} />
    </Notice>
  );
}
