import { ApiError } from '@respite/core/api/error';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BookingSheet } from '../../components/booking/BookingSheet';
import { NoSlots } from '../../components/booking/NoSlots';
import { zoneLabel } from '../../components/booking/wording';
import { Button } from '../../components/Button';
import { CareGate } from '../../components/care/CareGate';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { navigate, useParams } from '../../navigation/navigate';
import { refreshBooking } from '../../services/appointments';
import { usePsychologists, useSlots } from '../../services/psychologists';
import { AboutCard } from './AboutCard';
import { HeldNotice } from './HeldNotice';
import { SlotPicker } from './SlotPicker';

export default function Slots(): ReactNode {
  const { t } = useTranslation('booking');
  const { psychologistId, moving } = useParams<'Slots'>();
  const directory = usePsychologists();
  const psychologist = directory.data?.find(({ id }) => id === psychologistId);
  const slots = useSlots(psychologistId);
  const [start, setStart] = useState<string>();
  const others = {
    label: t('slots.someoneElse'),
    onPress: () => navigate('Psychologists', { moving }),
  };
  if (slots.error instanceof ApiError && slots.error.status === 404) {
    return (
      <Screen title={t('slots.title')}>
        <EmptyState icon="account-search-outline" title={t('slots.gone')} action={others} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t(moving ? 'slots.moveTitle' : 'slots.title')}
      subtitle={t('slots.zone', { zone: zoneLabel() })}
      onRefresh={refreshBooking}
    >
      <CareGate>
        {psychologist && <AboutCard psychologist={psychologist} />}
        <HeldNotice moving={moving} />
        <QueryView
          query={directory.data ? slots : { ...directory, data: undefined }}
          skeleton={[130, 76, 150].map((height) => (
            <Skeleton key={height} height={height} />
          ))}
        >
          {(free) =>
            free.length > 0 ? <SlotPicker slots={free} onChoose={setStart} /> : <NoSlots />
          }
        </QueryView>
        <Button variant="text" {...others} />
        {psychologist && start && (
          <BookingSheet
            psychologist={psychologist}
            start={start}
            moving={moving}
            onClose={() => setStart(undefined)}
          />
        )}
      </CareGate>
    </Screen>
  );
}
