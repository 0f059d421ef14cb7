import type { Appointment } from '@respite/core/booking/appointment-api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../services/account';
import { useWaitingRooms } from '../call/useWaitingRooms';
import { Pill } from '../Pill';

interface Props {
  appointment: Appointment;
}

function WhileInRoom({ appointment }: Props): ReactNode {
  const { t } = useTranslation('booking');
  if (!useWaitingRooms().includes(appointment.id)) return null;
  const label = t('waiting', { name: appointment.member.firstName });
  return <Pill tone="success" icon="account-clock-outline" label={label} />;
}

/** Tells the psychologist that the member is in the call's room. */
export function WaitingPill(props: Props): ReactNode {
  return useUser().role === 'psychologist' && <WhileInRoom {...props} />;
}
