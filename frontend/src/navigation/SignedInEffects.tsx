import { useEffect, type ReactNode } from 'react';
import { BookingEffects } from '../components/booking/BookingEffects';
import { CallEffects } from '../components/call/CallEffects';
import { MarkEffects } from '../components/catalog/MarkEffects';
import { HealthSyncEffects } from '../components/challenge/HealthSyncEffects';
import { ChatEffects } from '../components/chat/ChatEffects';
import { PlayerHost } from '../components/player/PlayerHost';
import { NotificationLinks } from '../components/reminder/NotificationLinks';
import { ReminderEffects } from '../components/reminder/ReminderEffects';
import { keepConnected } from '../services/socket';
import type { Audience } from './types';

/** What runs for as long as someone is in the app, whichever screen is showing. */
export default function SignedInEffects({ audience }: { audience: Audience }): ReactNode {
  useEffect(keepConnected, []);
  return (
    <>
      <NotificationLinks />
      {audience !== 'psychologist' && <ChatEffects />}
      {audience !== 'therapist' && (
        <>
          <BookingEffects />
          <CallEffects />
        </>
      )}
      {audience === 'member' && (
        <>
          <ReminderEffects />
          <HealthSyncEffects />
          <MarkEffects />
          <PlayerHost />
        </>
      )}
    </>
  );
}
