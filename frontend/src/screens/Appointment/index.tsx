import { settledAt } from '@respite/core/booking/status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CareGate } from '../../components/care/CareGate';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useServerNow } from '../../hooks/useServerNow';
import { useParams } from '../../navigation/navigate';
import { useUser } from '../../services/account';
import { useAppointment } from '../../services/appointments';
import { Actions } from './Actions';
import { EarlierSlotCard } from './EarlierSlotCard';
import { MainAction } from './MainAction';
import { PersonCard } from './PersonCard';
import { TimePanel } from './TimePanel';

export default function Appointment(): ReactNode {
  const { t } = useTranslation('booking');
  const query = useAppointment(useParams<'Appointment'>().appointmentId);
  const now = useServerNow();
  const { careSealed } = useUser();
  const data = query.data && !careSealed ? settledAt(query.data, now) : undefined;
  return (
    <Screen
      title={t('appointment.title')}
      onRefresh={query.refetch}
      footer={data && <MainAction appointment={data} now={now} />}
    >
      <CareGate>
        <QueryView
          query={{ ...query, data }}
          skeleton={[190, 90, 170].map((height) => (
            <Skeleton key={height} height={height} />
          ))}
        >
          {(appointment) => (
            <>
              <TimePanel appointment={appointment} now={now} />
              <PersonCard appointment={appointment} />
              <EarlierSlotCard appointment={appointment} now={now} />
              <Actions appointment={appointment} now={now} />
            </>
          )}
        </QueryView>
      </CareGate>
    </Screen>
  );
}
