import type { Schedule } from '@respite/core/booking/availability-api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shortMoment } from '../../components/booking/wording';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Stack';
import { navigate } from '../../navigation/navigate';

export function UncoveredBookings({ bookings }: { bookings: Schedule['uncovered'] }): ReactNode {
  const { t } = useTranslation('psychologist');
  if (bookings.length === 0) return null;
  return (
    <Notice tone="warning" message={t('hours.uncovered', { count: bookings.length })}>
      <Row gap="sm" wrap>
        {bookings.map(({ id, start }) => (
          <Button
            key={id}
            compact
            variant="outline"
            label={shortMoment(start)}
            onPress={() => navigate('Appointment', { appointmentId: id })}
          />
        ))}
      </Row>
    </Notice>
  );
}
