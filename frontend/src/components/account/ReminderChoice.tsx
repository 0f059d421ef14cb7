import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTime, momentOfTime } from '../../device/locale';
import { notifications } from '../../device/notifications';
import { permissions } from '../../device/permissions';
import { store } from '../../store';
import { preferencesChanged } from '../../store/preferences';
import { ChoiceRow } from '../ChoiceRow';
import { MomentField } from '../MomentField';
import { Column } from '../Stack';
import { Text } from '../Text';

export const FIRST_SUGGESTION = '08:00';

const SUGGESTIONS = [
  ['morning', FIRST_SUGGESTION, 'weather-sunset-up'],
  ['midday', '12:30', 'white-balance-sunny'],
  ['evening', '21:00', 'weather-night'],
] as const;

/** Call it once a time is chosen, since the choice explains the prompt. A refusal blocks nothing. */
export async function askToNotify(): Promise<void> {
  store.dispatch(preferencesChanged({ askedToNotify: true }));
  if (notifications.available) await permissions.request('notifications');
}

export function ReminderChoice({
  time,
  onChange,
}: {
  time: string;
  onChange: (time: string) => void;
}): ReactNode {
  const { t } = useTranslation('joining', { keyPrefix: 'reminder' });
  return (
    <Column>
      <Column gap="sm" role="radiogroup" aria-label={t('title')}>
        {SUGGESTIONS.map(([name, suggested, icon]) => (
          <ChoiceRow
            key={name}
            role="radio"
            icon={icon}
            label={t(name)}
            detail={formatTime(momentOfTime(suggested))}
            selected={time === suggested}
            onPress={() => onChange(suggested)}
          />
        ))}
      </Column>
      <MomentField mode="time" label={t('exact')} value={time} onChange={onChange} />
      <Text variant="caption" color="secondary">
        {t(notifications.available ? 'permission' : 'phoneOnly')}
      </Text>
    </Column>
  );
}
