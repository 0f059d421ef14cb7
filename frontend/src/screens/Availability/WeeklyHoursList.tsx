import type { WeeklyHours } from '@respite/core/booking/availability-api';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { zoneLabel } from '../../components/booking/wording';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { deviceZone } from '../../device/locale';
import { weekdayName, WEEKDAYS } from '../../components/weekdays';
import { rangeLabel, rangesOn } from './hours';
import { OtherZoneNotice } from './OtherZoneNotice';
import { WeekdaySheet } from './WeekdaySheet';

export function WeeklyHoursList({ hours, ...saved }: WeeklyHours): ReactNode {
  const { t } = useTranslation('psychologist');
  const [editing, setEditing] = useState<number>();
  const here = deviceZone();
  const timezone = hours.length > 0 ? saved.timezone : here;
  return (
    <Section title={t('hours.weekly')}>
      <Text variant="small" color="secondary">
        {t('hours.weeklyDetail', { zone: zoneLabel(timezone) })}
      </Text>
      {timezone !== here && <OtherZoneNotice weekly={{ timezone: here, hours }} />}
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
