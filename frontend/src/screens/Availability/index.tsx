import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useSchedule } from '../../services/schedule';
import { OfferCard } from './OfferCard';
import { UncoveredBookings } from './UncoveredBookings';
import { WeeklyHoursList } from './WeeklyHoursList';
import { WindowList } from './WindowList';

export default function Availability(): ReactNode {
  const { t } = useTranslation('psychologist');
  const query = useSchedule();
  return (
    <Screen title={t('hours.title')} subtitle={t('hours.subtitle')} onRefresh={query.refetch}>
      <QueryView
        query={query}
        skeleton={[90, 400].map((height) => (
          <Skeleton key={height} height={height} />
        ))}
      >
        {(schedule) => (
          <>
            <OfferCard slots={schedule.slots} />
            <UncoveredBookings bookings={schedule.uncovered} />
            <WeeklyHoursList timezone={schedule.timezone} hours={schedule.hours} />
            <WindowList kind="time_off" windows={schedule.windows} />
            <WindowList kind="extra" windows={schedule.windows} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
