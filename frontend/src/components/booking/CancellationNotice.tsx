import type { Appointment } from '@respite/core/booking/appointment-api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppointmentChange } from '../../services/appointments';
import { Button } from '../Button';
import { Card } from '../Card';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { bookAgain, endingOf } from './ending';
import { shortMoment } from './wording';

export function CancellationNotice({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useTranslation('booking');
  const dismiss = useAppointmentChange('dismissNotice', appointment.id);
  return (
    <Card tone="warning">
      <Column gap="xs">
        <Text variant="chip" color="warning">
          {shortMoment(appointment.start)}
        </Text>
        <Text variant="h4" heading={2}>
          {t('notice.title')}
        </Text>
        <Text variant="small">{endingOf(appointment, 'member')}</Text>
      </Column>
      <Row gap="sm" wrap>
        <Button
          compact
          variant="outline"
          label={t('appointment.bookAgain')}
          onPress={() => bookAgain(appointment)}
        />
        <Button
          variant="text"
          label={t('notice.dismiss')}
          busy={dismiss.isPending}
          onPress={() => dismiss.mutate()}
        />
      </Row>
    </Card>
  );
}
