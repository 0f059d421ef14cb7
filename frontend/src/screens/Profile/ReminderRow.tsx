import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  askToNotify,
  FIRST_SUGGESTION,
  ReminderChoice,
} from '../../components/account/ReminderChoice';
import { Button } from '../../components/Button';
import { MenuRow } from '../../components/Menu';
import { Notice } from '../../components/Notice';
import { useMayNotify } from '../../components/reminder/useMayNotify';
import { Sheet } from '../../components/Sheet';
import { formatTime, momentOfTime } from '../../device/locale';
import { permissions } from '../../device/permissions';
import { useUpdateUser, useUser } from '../../services/account';

export function ReminderRow(): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const { reminderTime } = useUser();
  const update = useUpdateUser();
  const [draft, setDraft] = useState<string>();
  const { allowed, check } = useMayNotify();
  const close = () => setDraft(undefined);
  const silenced = reminderTime !== null && !allowed;

  async function save(time: string | null) {
    if (time) await askToNotify().then(check);
    update.mutate({ reminderTime: time }, { onSuccess: close });
  }

  return (
    <>
      <MenuRow
        icon={silenced ? 'bell-off-outline' : 'bell-outline'}
        tone={silenced ? 'warning' : 'brand'}
        title={t('reminder.title')}
        detail={silenced ? t('reminder.blocked') : undefined}
        value={reminderTime ? formatTime(momentOfTime(reminderTime)) : t('reminder.off')}
        onPress={() => setDraft(reminderTime ?? FIRST_SUGGESTION)}
      />
      {draft && (
        <Sheet
          visible
          onClose={close}
          title={t('reminder.title')}
          footer={
            <>
              <Button
                label={t('common:save')}
                busy={update.isPending}
                onPress={() => save(draft)}
              />
              {reminderTime && (
                <Button variant="text" label={t('reminder.turnOff')} onPress={() => save(null)} />
              )}
            </>
          }
        >
          {silenced && (
            <Notice tone="warning" message={t('reminder.blocked')}>
              <Button
                compact
                variant="outline"
                label={t('reminder.openSettings')}
                onPress={() => permissions.openSettings?.()}
              />
            </Notice>
          )}
          <ReminderChoice time={draft} onChange={setDraft} />
        </Sheet>
      )}
    </>
  );
}
