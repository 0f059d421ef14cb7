import { AppState } from 'react-native';
import { momentOfTime } from './locale';
import './zoneChanges';

const SPANS_THAT_HERMES_CACHES = 32;

test('a return to the app displaces the offsets that Hermes has cached for the present', () => {
  const asked = jest.spyOn(Date.prototype, 'getTimezoneOffset');
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener('active');
  const years = (asked.mock.contexts as Date[]).map((date) => date.getUTCFullYear());
  const cached = new Set(years.slice(-SPANS_THAT_HERMES_CACHES));
  expect(cached.size).toBe(SPANS_THAT_HERMES_CACHES);
  expect(cached).not.toContain(new Date().getFullYear());
});

test("a time of day lies under the zone's present rules", () => {
  expect(momentOfTime('08:00').getFullYear()).toBe(new Date().getFullYear());
});
