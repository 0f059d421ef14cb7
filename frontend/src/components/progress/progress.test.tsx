import { fireEvent, screen } from '@testing-library/react-native';
import { renderPart } from '../../test/phone';
import { freezeClock, setOnline } from '../../test/player';
import { practiseOn } from '../../test/practised';
import { sampleMember } from '../../test/sampleMember';
import { MonthCalendar } from './MonthCalendar';
import { StreakCard } from './StreakCard';
import { WeekStrip } from './WeekStrip';

const march = (first: number, last: number) =>
  Array.from(
    { length: last - first + 1 },
    (_, index) => `2027-03-${String(first + index).padStart(2, '0')}`,
  );

beforeEach(async () => {
  freezeClock(new Date(2027, 2, 31, 18));
  await setOnline(false);
});
afterEach(() => jest.useRealTimers());

test.each([
  [
    march(1, 4),
    'Current streak: 0 days. Best streak: 4.',
    'Every day is a fresh start. A few minutes count.',
  ],
  [march(29, 30), 'Current streak: 2 days. Best streak: 2.', 'One class today keeps it going.'],
  [march(31, 31), 'Current streak: 1 day. Best streak: 1.', 'You made time for yourself today.'],
  [march(29, 31), 'Current streak: 3 days. Best streak: 3.', 'A rhythm is forming. Nicely done.'],
  [
    march(25, 31),
    'Current streak: 7 days. Best streak: 7.',
    'A week and more of showing up for yourself.',
  ],
  [
    march(2, 31),
    'Current streak: 30 days. Best streak: 30.',
    'A whole month. This is part of your day now.',
  ],
])('streak card %#', async (dates, summary, encouragement) => {
  await renderPart(<StreakCard />, sampleMember());
  await practiseOn(...dates);
  expect(screen.getByLabelText(summary)).toBeOnTheScreen();
  expect(screen.getByText(encouragement)).toBeOnTheScreen();
});

test('a member may hide the streak', async () => {
  await renderPart(<StreakCard />, sampleMember({ hideStreak: true }));
  await practiseOn('2027-03-31');
  expect(screen.queryByLabelText(/streak/)).toBeNull();
});

test('the week runs from Monday to Sunday, across the end of a month', async () => {
  await renderPart(<WeekStrip />, sampleMember());
  await practiseOn('2027-03-28', '2027-03-29', '2027-03-31');
  expect(screen.getAllByRole('img').map(({ props }) => props['aria-label'])).toEqual([
    'Monday 29 March, practised',
    'Tuesday 30 March',
    'Today, Wednesday 31 March, practised',
    'Thursday 1 April',
    'Friday 2 April',
    'Saturday 3 April',
    'Sunday 4 April',
  ]);
});

test('the calendar goes back a month at a time, and lists a day’s classes', async () => {
  await renderPart(<MonthCalendar />, sampleMember());
  await practiseOn('2027-02-14');
  expect(screen.getByText('No classes this month')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();

  await fireEvent.press(screen.getByRole('button', { name: 'Previous month' }));
  expect(screen.getByText('February 2027')).toBeOnTheScreen();
  expect(screen.getByText('1 day of practice')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/February/)).toHaveLength(28);

  await fireEvent.press(screen.getByRole('button', { name: 'Sunday 14 February, practised' }));
  expect(screen.getByRole('button', { name: /Ease your back/ })).toHaveTextContent(
    /12:00.* · 10 min/,
  );
});
