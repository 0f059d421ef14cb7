import type { WeeklyHours } from '@respite/core/booking/availability-api';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { zoneLabel } from '../../components/booking/wording';
import { Button } from '../../components/Button';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { deviceZone } from '../../device/locale';
import { rangeLabel, rangesOn, weekdayName, WEEKDAYS } from './hours';
import { useScheduleEdit } from './useScheduleEdit';
import { WeekdaySheet } from './WeekdaySheet';

export function WeeklyHoursList({ hours, ...saved }: WeeklyHours): ReactNode {
  const { t } = useTranslation('practice');
  const [editing, setEditing] = useState<number>();
  const rezone = useScheduleEdit();
  const here = deviceZone();
  const timezone = hours.length > 0 ? saved.timezone : here;
  return (
    <Section title={t('hours.weekly')}>
      <Text variant="small" color="secondary">
        {t('hours.weeklyDetail', { zone: zoneLabel(timezone) })}
      </Text>
      {timezone !== here && (
        <Notice icon="earth" message={t('hours.elsewhere', { zone: zoneLabel(here) })}>
          <Button
            compact
            variant="outline"
            label={t('hours.useZone', { zone: zoneLabel(here) })}
            busy={rezone.isPending}
            onPress={() => rezone.mutate({ weekly: { timezone: here, hours } })}
          />
        </Notice>
      )}
      <MenuGroup>
        {WEEKDAYS.map((weekday) => (
          <MenuRow
            key={weekday}
            title={weekdayName(weekday)}
            value={rangesOn(hours, weekday).map(rangeLabel).join('\n') || t('hours.off')}
            onPress={() => setEditing(weekday)}
          />
        ))}
      </MenuGroup>
      {editing && (
        <WeekdaySheet
          weekday={editing}
          weekly={{ timezone, hours }}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Section>
  );
}
