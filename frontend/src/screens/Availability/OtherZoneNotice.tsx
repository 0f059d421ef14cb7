import type { WeeklyHours } from '@respite/core/booking/availability-api';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { zoneLabel } from '../../components/booking/wording';
import { Button } from '../../components/Button';
import { confirm } from '../../components/confirm';
import { Notice } from '../../components/Notice';
import { previewWeekly } from '../../services/schedule';
import { touchWarning } from './TouchedBookings';
import { useScheduleEdit } from './useScheduleEdit';

/** Offers to keep the same hours in the device's zone, which `weekly` already names. */
export function OtherZoneNotice({ weekly }: { weekly: WeeklyHours }): ReactNode {
  const { t } = useTranslation('psychologist');
  const zone = zoneLabel(weekly.timezone);
  const label = t('hours.useZone', { zone });
  const save = useScheduleEdit();
  const preview = useMutation({
    mutationFn: previewWeekly,
    async onSuccess(touched) {
      const question = { icon: 'earth', title: label, confirmLabel: t('hours.switch') } as const;
      if (touched.length > 0 && !(await confirm({ ...question, message: touchWarning(touched) }))) {
        return;
      }
      save.mutate({ weekly });
    },
  });
  return (
    <Notice icon="earth" message={t('hours.elsewhere', { zone })}>
      <Button
        compact
        variant="outline"
        label={label}
        busy={preview.isPending || save.isPending}
        onPress={() => preview.mutate(weekly)}
      />
    </Notice>
  );
}
