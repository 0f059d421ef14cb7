import { StackActions } from '@react-navigation/native';
import type { Appointment } from '@respite/core/booking/appointment-api';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { t } from 'i18next';
import { useState } from 'react';
import { haptics } from '../../device/haptics';
import { navigate, navigationRef } from '../../navigation/navigate';
import { refreshBooking, sendBooking, type BookingRequest } from '../../services/appointments';
import { toast } from '../toast';

export type Wish = Omit<BookingRequest, 'attempt'>;

/**
 * Books or moves, then shows the appointment. It never tries again by itself. `onError` must show
 * the failure, unless the caller renders it.
 */
export function useBooking(
  onError: (error: Error) => void,
): UseMutationResult<Appointment, Error, Wish> {
  const [visit] = useState(() => Math.random().toString(36).slice(2));
  return useMutation({
    mutationFn: (wish: Wish) => sendBooking({ ...wish, attempt: `${visit} ${wish.start}` }),
    onSuccess({ id }, { moving }) {
      haptics.success();
      toast.success(t(moving ? 'booking:confirm.moved' : 'booking:confirm.booked'));
      // Back from the appointment should not lead through the choosing again.
      navigationRef.dispatch(StackActions.popToTop());
      navigate('Appointment', { appointmentId: id });
    },
    onError,
    onSettled: () => void refreshBooking(),
  });
}
