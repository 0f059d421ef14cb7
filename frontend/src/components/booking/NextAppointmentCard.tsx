import { joinState } from '@respite/core/booking/status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerNow } from '../../hooks/useServerNow';
import { useOwnAppointments } from '../../services/appointments';
import { Card } from '../Card';
import { Row } from '../Stack';
import { Text } from '../Text';
import { AppointmentRow } from './AppointmentRow';
import { CancellationNotice } from './CancellationNotice';
import { noticeOf } from './choices';
import { JoinButton } from './JoinButton';
import { WaitingPill } from './WaitingPill';
import { countdown, nearMoment } from './wording';

/** Whatever can be joined now, the next appointment after that, and news of a cancellation. */
export function NextAppointmentCard(): ReactNode {
  const { t } = useTranslation('booking');
  const { data: own = [] } = useOwnAppointments();
  const now = useServerNow();
  const open = own.filter((appointment) => joinState(appointment, now) === 'open');
  const next = own.find((appointment) => joinState(appointment, now) === 'early');
  const cancelled = noticeOf(own);
  return (
    <>
      {cancelled && <CancellationNotice appointment={cancelled} />}
      {open.concat(next ?? []).map((appointment) => (
        <Card
          key={appointment.id}
          tone={appointment === next && open.length > 0 ? undefined : 'brand'}
        >
          <Row justify="space-between" gap="xs" wrap>
            <Text variant="chip" color="brand" heading={2}>
              {t(appointment === next ? 'nextAppointment' : 'readyToJoin')}
            </Text>
            <Text variant="caption" color="secondary">
              {countdown(appointment.start, now)}
            </Text>
          </Row>
          <AppointmentRow appointment={appointment} when={nearMoment(appointment.start, now)} />
          <WaitingPill appointment={appointment} />
          {appointment !== next && <JoinButton appointment={appointment} now={now} />}
        </Card>
      ))}
    </>
  );
}
