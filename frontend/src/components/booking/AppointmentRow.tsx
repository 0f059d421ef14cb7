import type { Appointment } from '@respite/core/booking/appointment-api';
import type { PropsWithChildren, ReactNode } from 'react';
import { navigate } from '../../navigation/navigate';
import { useUser } from '../../services/account';
import { space } from '../../theme';
import { Avatar } from '../Avatar';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { otherPerson } from './wording';

interface Props {
  appointment: Appointment;
  when: string;
}

/** When and with whom, over any pill. It opens the appointment. */
export function AppointmentRow({
  appointment,
  when,
  children,
}: PropsWithChildren<Props>): ReactNode {
  const person = otherPerson(appointment, useUser().role);
  return (
    <Touchable onPress={() => navigate('Appointment', { appointmentId: appointment.id })}>
      <Row>
        <Avatar {...person} size={52} />
        <Column gap="none" grow>
          <Text variant="h4">{when}</Text>
          <Text variant="small" color="secondary" numberOfLines={2}>
            {person.name}
          </Text>
          {children && <Row style={{ marginTop: space.sm }}>{children}</Row>}
        </Column>
        <Icon name="chevron-right" size={20} color="secondary" />
      </Row>
    </Touchable>
  );
}
