import {
  MAX_RANGES_A_DAY,
  weeklyRange,
  type WeeklyHours,
} from '@respite/core/booking/availability-api';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipChoices } from '../../components/booking/ChipChoices';
import { Button, IconButton } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { FieldError } from '../../components/TextField';
import { useWeeklyPreview } from '../../services/schedule';
import { weekdayName, WEEKDAYS } from '../../components/weekdays';
import { nextRange, rangeLabel, rangesOn, withRanges } from './hours';
import { RangeFields } from './RangeFields';
import { TouchedBookings } from './TouchedBookings';
import { useScheduleEdit } from './useScheduleEdit';

interface Props {
  weekday: number;
  weekly: WeeklyHours;
  onClose: () => void;
}

export function WeekdaySheet({ weekday, weekly, onClose }: Props): ReactNode {
  const { t } = useTranslation(['psychologist', 'common']);
  const [ranges, setRanges] = useState(() => rangesOn(weekly.hours, weekday));
  const [copies, setCopies] = useState<number[]>([]);
  const save = useScheduleEdit(onClose);
  const faults = ranges.map(
    (range) => weeklyRange.safeParse({ ...range, weekday }).error?.issues[0]?.message,
  );
  const valid = !faults.some(Boolean);
  const draft = { ...weekly, hours: withRanges(weekly.hours, [weekday, ...copies], ranges) };
  const touched = useWeeklyPreview(draft, valid);
  return (
    <Sheet
      visible
      onClose={onClose}
      title={weekdayName(weekday)}
      footer={
        <Button
          label={t('common:save')}
          disabled={!valid}
          busy={save.isPending}
          onPress={() => save.mutate({ weekly: draft })}
        />
      }
    >
      {ranges.length === 0 && <Text color="secondary">{t('hours.dayOff')}</Text>}
      {ranges.map((range, index) => (
        <Column key={index} gap="xs">
          <RangeFields
            range={range}
            onChange={(changed) => setRanges(ranges.map((r) => (r === range ? changed : r)))}
          >
            <IconButton
              icon="trash-can-outline"
              color="secondary"
              label={t('window.remove', { window: faults[index] ? '' : rangeLabel(range) })}
              onPress={() => setRanges(ranges.filter((r) => r !== range))}
            />
          </RangeFields>
          <FieldError message={faults[index]} />
        </Column>
      ))}
      {ranges.length < MAX_RANGES_A_DAY && (
        <Button
          compact
          variant="outline"
          icon="plus"
          label={t('hours.addRange')}
          onPress={() => setRanges([...ranges, nextRange(ranges)])}
        />
      )}
      <ChipChoices
        label={t('hours.copy')}
        values={WEEKDAYS.filter((other) => other !== weekday)}
        labelOf={weekdayName}
        chosen={copies}
        onChange={setCopies}
      />
      <TouchedBookings bookings={touched} />
    </Sheet>
  );
}
