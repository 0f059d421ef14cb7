import { act } from '@testing-library/react-native';
import { store } from '../store';
import { completionQueued } from '../store/player';

/** Finishes a ten-minute class at noon on each date, as a phone does that is offline. */
export function practiseOn(...dates: string[]): Promise<void> {
  return act(async () => {
    for (const localDate of dates) {
      store.dispatch(
        completionQueued({
          sessionId: '00000000-0000-4000-8000-000000000003',
          title: 'Ease your back',
          completedAt: new Date(`${localDate}T12:00`).toISOString(),
          timezone: 'Europe/Paris',
          localDate,
          minutes: 10,
        }),
      );
    }
  });
}
