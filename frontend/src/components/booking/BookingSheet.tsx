import { ApiError } from '@respite/core/api/error';
import type { Profile } from '@respite/core/booking/psychologist-api';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServerNow } from '../../hooks/useServerNow';
import { useOwnAppointments } from '../../services/appointments';
import { messageOf } from '../../services/errors';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { BookingTerms } from './BookingTerms';
import { upcomingOf } from './choices';
import { NearestSlots } from './NearestSlots';
import { useBooking } from './useBooking';
import { shortMoment } from './wording';

interface Props {
  psychologist: Profile;
  start: string;
  /** The id of the appointment being moved. */
  moving: string | undefined;
  onClose: () => void;
}

/** Asks before booking, and turns each refusal into a next step. */
export function BookingSheet({ psychologist, onClose, ...chosen }: Props): ReactNode {
  const { t } = useTranslation(['booking', 'common']);
  const now = useServerNow(10_000);
  const { data: own } = useOwnAppointments();
  const [start, setStart] = useState(chosen.start);
  const [refusedAsSecond, setRefusedAsSecond] = useState(false);
  const booking = useBooking((error) => {
    if (error instanceof ApiError && error.code === 'already_booked') setRefusedAsSecond(true);
  });
  const code = booking.error instanceof ApiError ? booking.error.code : undefined;
  const held = refusedAsSecond ? upcomingOf(own, now) : undefined;
  const lost = code === 'slot_taken' || code === 'outside_booking_window';
  useAnnouncement(lost || code === 'already_booked' ? messageOf(booking.error) : undefined);
  // If it was cancelled while another time was being chosen, only the booking is left to do.
  const gone = own?.some(({ id, status }) => id === chosen.moving && status !== 'booked');
  const moving = held?.id ?? (gone ? undefined : chosen.moving);
  const close = () => (booking.isPending ? undefined : onClose());

  if (booking.isSuccess) return null;
  if (lost) {
    return (
      <Sheet
        visible
        onClose={close}
        icon="calendar-refresh-outline"
        tone="warning"
        title={t(code === 'slot_taken' ? 'confirm.taken' : 'confirm.tooSoon')}
        footer={<Button variant="text" label={t('confirm.allTimes')} onPress={close} />}
      >
        <NearestSlots
          psychologistId={psychologist.id}
          lost={start}
          reassurance={t(moving ? 'confirm.oldStands' : 'confirm.nothingBooked')}
          onChoose={(nearest) => {
            setStart(nearest);
            booking.reset();
          }}
        />
      </Sheet>
    );
  }

  const step = held ? 'second' : moving ? 'move' : 'book';
  return (
    <Sheet
      visible
      onClose={close}
      icon={step === 'book' ? 'calendar-check-outline' : 'calendar-sync-outline'}
      title={t(`confirm.${step}.title`)}
      footer={
        <>
          <Button
            label={t(`confirm.${step}.yes`)}
            busy={booking.isPending}
            onPress={() => booking.mutate({ psychologistId: psychologist.id, start, moving })}
          />
          <Button variant="text" label={t(`confirm.${step}.no`)} onPress={close} />
        </>
      }
    >
      {held && (
        <Text color="secondary" center role="alert">
          {t('confirm.second.why', { when: shortMoment(held.start) })}
        </Text>
      )}
      <BookingTerms
        psychologist={psychologist}
        start={start}
        replaced={own?.find(({ id }) => id === moving)}
        now={now}
      />
      {booking.error && !(held && code === 'already_booked') && (
        <Notice tone="error" message={messageOf(booking.error)} />
      )}
    </Sheet>
  );
}
