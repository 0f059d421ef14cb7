import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { t } from 'i18next';
import { toast } from '../../components/toast';
import { editSchedule, type ScheduleEdit } from '../../services/schedule';

/** Saves an edit, and warns when it has left a booking outside the working hours. */
export function useScheduleEdit(
  onSaved?: () => void,
): UseMutationResult<number, Error, ScheduleEdit> {
  return useMutation({
    mutationFn: editSchedule,
    onSuccess(touched) {
      onSaved?.();
      if (touched > 0) toast.info(t('psychologist:hours.savedTouching', { count: touched }));
      else toast.success(t('psychologist:saved'));
    },
  });
}
