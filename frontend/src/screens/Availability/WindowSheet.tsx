import type { WindowKind } from '@respite/core/booking/availability-api';
import { overlaps } from '@respite/core/booking/slots';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { zoneLabel } from '../../components/booking/wording';
import { Button } from '../../components/Button';
import { MomentField } from '../../components/MomentField';
import { Segments } from '../../components/Segments';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { FieldError } from '../../components/TextField';
import { useServerNow } from '../../hooks/useServerNow';
import { useOwnAppointments } from '../../services/appointments';
import { nextRange, readWindow, type WindowDraft } from './hours';
import { RangeFields } from './RangeFields';
import { TouchedBookings } from './TouchedBookings';
import { useScheduleEdit } from './useScheduleEdit';

interface Props {
  kind: WindowKind;
  onClose: () => void;
}

export function WindowSheet({ kind, onClose }: Props): ReactNode {
  const { t } = useTranslation(['psychologist', 'common']);
  const tomorrow = format(addDays(useServerNow(60_000), 1), 'yyyy-MM-dd');
  const timeOff = kind === 'time_off';
  const [draft, setDraft] = useState<WindowDraft>({
    wholeDays: timeOff,
    day: tomorrow,
    lastDay: tomorrow,
    ...nextRange([]),
  });
  const change = (changes: Partial<WindowDraft>) => setDraft({ ...draft, ...changes });
  const save = useScheduleEdit(onClose);
  const reading = readWindow(draft);
  const window = 'fault' in reading ? undefined : reading;
  const touched = (useOwnAppointments().data ?? []).filter(
    ({ status, start }) =>
      timeOff &&
      window &&
      status === 'booked' &&
      overlaps([Date.parse(window.start), Date.parse(window.end)], Date.parse(start)),
  );

  return (
    <Sheet
      visible
      onClose={onClose}
      title={t(`window.${kind}.add`)}
      footer={
        <Button
          label={t('common:save')}
          disabled={!window}
          busy={save.isPending}
          onPress={() => window && save.mutate({ add: kind, ...window })}
        />
      }
    >
      {timeOff && (
        <Segments
          label={t('window.length')}
          options={(['days', 'hours'] as const).map((value) => ({
            value,
            label: t(`window.${value}`),
          }))}
          value={draft.wholeDays ? 'days' : 'hours'}
          onChange={(length) => change({ wholeDays: length === 'days' })}
        />
      )}
      <MomentField
        mode="date"
        label={t(draft.wholeDays ? 'window.firstDay' : 'window.day')}
        value={draft.day}
        onChange={(day) => change({ day, lastDay: day > draft.lastDay ? day : draft.lastDay })}
      />
      {draft.wholeDays ? (
        <MomentField
          mode="date"
          label={t('window.lastDay')}
          value={draft.lastDay}
          onChange={(lastDay) => change({ lastDay })}
        />
      ) : (
        <RangeFields range={draft} onChange={change} />
      )}
      <FieldError message={'fault' in reading ? reading.fault : undefined} />
      <Text variant="caption" color="secondary">
        {zoneLabel()}
      </Text>
      <TouchedBookings bookings={touched} />
    </Sheet>
  );
}
