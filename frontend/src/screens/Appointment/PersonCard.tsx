import type { Appointment } from '@respite/core/booking/appointment-api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { WaitingPill } from '../../components/booking/WaitingPill';
import { otherPerson, zoneLabel } from '../../components/booking/wording';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useUser } from '../../services/account';

export function PersonCard({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useTranslation('booking');
  const { role } = useUser();
  const person = otherPerson(appointment, role);
  return (
    <Card>
      <Row>
        <Avatar {...person} size={56} />
        <Column gap="none" grow>
          <Text variant="h4">{person.name}</Text>
          <Text variant="small" color="secondary">
            {role === 'member'
              ? t('appointment.format')
              : t('appointment.clientZone', { zone: zoneLabel(appointment.member.timezone) })}
          </Text>
        </Column>
      </Row>
      <WaitingPill appointment={appointment} />
    </Card>
  );
}
