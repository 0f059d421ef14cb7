import { isLive, settledAt } from '@respite/core/booking/status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppointmentRow } from '../../components/booking/AppointmentRow';
import { StatusPill } from '../../components/booking/StatusPill';
import { datedMoment } from '../../components/booking/wording';
import { Card } from '../../components/Card';
import { CareGate } from '../../components/care/CareGate';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useServerNow } from '../../hooks/useServerNow';
import { navigate } from '../../navigation/navigate';
import { useOwnAppointments } from '../../services/appointments';

export default function PastAppointments(): ReactNode {
  const { t } = useTranslation('booking');
  const query = useOwnAppointments();
  const now = useServerNow(60_000);
  const past = query.data
    ?.map((appointment) => settledAt(appointment, now))
    .filter(({ status, moved }) => !isLive(status) && !moved)
    .reverse();
  return (
    <Screen title={t('past.title')} onRefresh={query.refetch}>
      <CareGate>
        <QueryView query={{ ...query, data: past }}>
          {(appointments) =>
            appointments.length === 0 ? (
              <EmptyState
                icon="history"
                title={t('past.none')}
                message={t('past.noneDetail')}
                action={{ label: t('support.book'), onPress: () => navigate('Psychologists') }}
              />
            ) : (
              appointments.map((appointment) => (
                <Card key={appointment.id}>
                  <AppointmentRow appointment={appointment} when={datedMoment(appointment.start)}>
                    <StatusPill appointment={appointment} />
                  </AppointmentRow>
                </Card>
              ))
            )
          }
        </QueryView>
      </CareGate>
    </Screen>
  );
}
