import type { ReactNode } from 'react';
import { NextAppointmentCard } from '../../components/booking/NextAppointmentCard';
import { SuggestedClassCard } from '../../components/call/SuggestedClassCard';
import { CatalogView } from '../../components/catalog/CatalogView';
import { ActiveChallengeCard } from '../../components/challenge/ActiveChallengeCard';
import { ReminderOffer } from '../../components/reminder/ReminderOffer';
import { Screen } from '../../components/Screen';
import { queryClient } from '../../services/queryClient';
import { ContinueSection } from './ContinueSection';
import { GreetingCard } from './GreetingCard';
import { MoodRow } from './MoodRow';
import { TodayCard } from './TodayCard';
import { YogaShelf } from './YogaShelf';

export default function Home(): ReactNode {
  return (
    <Screen onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
      <GreetingCard />
      <NextAppointmentCard />
      <SuggestedClassCard />
      <CatalogView>{() => <TodayCard />}</CatalogView>
      <ReminderOffer />
      <MoodRow />
      <ContinueSection />
      <YogaShelf />
      <ActiveChallengeCard />
    </Screen>
  );
}
