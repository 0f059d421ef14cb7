import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { reportCrash } from '../../device/crashReports';
import { notifications } from '../../device/notifications';
import { useOnForeground } from '../../hooks/useOnForeground';
import { useToday } from '../../hooks/useToday';
import { useUser } from '../../services/account';
import { usePractisedDays } from '../../services/progress';
import { reminderTimes } from './reminderTimes';

export function ReminderEffects(): ReactNode {
  const { t } = useTranslation('progress');
  const { reminderTime } = useUser();
  const today = useToday();
  const practisedToday = usePractisedDays(today, today).length > 0;
  // Nothing moves a scheduled notification when the zone changes, so each opening starts afresh.
  const [openings, setOpenings] = useState(0);
  useOnForeground(() => setOpenings((count) => count + 1));

  useEffect(() => {
    if (openings === 0) return;
    const times = reminderTime ? reminderTimes(reminderTime, new Date(), practisedToday) : [];
    const notice = { title: t('reminder.title'), body: t('reminder.body'), path: '/today' };
    notifications
      .schedule(
        { id: 'practice', name: t('reminder.channel') },
        times.map((at) => ({ ...notice, at })),
      )
      .catch(reportCrash);
  }, [reminderTime, practisedToday, openings, t]);
  return null;
}
