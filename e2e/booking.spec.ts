import { appointmentApi } from '@respite/core/booking/appointment-api';
import { at, book, cancel } from '../backend/src/booking/test/actions';
import { test } from './booking-stage';
import { button, heading, tab } from './controls';
import { expect } from './fixture';

// The server is at 08:00 UTC on Monday 1 March 2027, whatever the browser's own clock says.
const WEDNESDAY = ['03-03T08:00', '03-03T11:00'] as const;

test('acceptance check 7: a second booking is refused with an explanation', async ({ stage }) => {
  const [member, psychologist] = await stage.pair(WEDNESDAY);
  const page = await stage.open(member, '/', 'Asia/Kolkata');
  await tab(page, 'Support').click();
  await button(page, /Book a psychologist/).click();
  await button(page, /Next free/).click();
  await expect(page.getByText(/Shown in (Kolkata|Calcutta) time/)).toBeVisible();
  await button(page, '13:30').click();
  await button(page, 'Confirm booking').click();
  await expect(page.getByRole('timer')).toHaveText('Starts in 2 days');
  await expect(button(page, 'Join')).toBeDisabled();

  const other = await stage.open(member, `/book/${psychologist.id}`, 'UTC');
  await button(other, '10:00').click();
  await button(other, 'Confirm booking').click();
  await expect(heading(other, 'You already have an appointment')).toBeVisible();
  await expect(other.getByRole('alert')).toContainText('yours is on Wed 3 Mar, 08:00');
  const booked = async () =>
    (await member.call(appointmentApi.list)).items.filter(({ status }) => status === 'booked');
  expect(await booked()).toMatchObject([{ start: at('03-03T08:00') }]);

  await button(other, 'Move my appointment').click();
  await expect(page.getByText('You moved this appointment to another time.')).toBeVisible();
  expect(await booked()).toMatchObject([{ start: at('03-03T10:00') }]);
});

test('acceptance check 8: of two devices on one slot, one sees "Slot just taken"', async ({
  stage,
}) => {
  const [member, psychologist] = await stage.pair(WEDNESDAY);
  const pages = [
    await stage.open(member, `/book/${psychologist.id}`, 'UTC'),
    await stage.open(await stage.member(), `/book/${psychologist.id}`, 'UTC'),
  ];
  for (const page of pages) await button(page, '09:00').click();
  await Promise.all(pages.map((page) => button(page, 'Confirm booking').click()));
  for (const page of pages) {
    await expect(page.getByRole('timer').or(heading(page, 'Slot just taken'))).toBeVisible();
  }
  const lost = await Promise.all(pages.map((page) => heading(page, 'Slot just taken').isVisible()));
  expect(lost.filter(Boolean)).toHaveLength(1);
  expect((await psychologist.call(appointmentApi.list)).items).toHaveLength(1);

  const loser = pages[lost.indexOf(true)]!;
  await expect(button(loser, /^Wed 3 Mar/)).toHaveText(['Wed 3 Mar, 08:00', 'Wed 3 Mar, 10:00']);
  await button(loser, 'See all times').click();
  await expect(button(loser, /^\d\d:00$/)).toHaveText(['08:00', '10:00']);
  await book(await stage.member(), psychologist, '03-03T10:00');
  await expect(button(loser, /^\d\d:00$/)).toHaveText(['08:00']);
});

test('a lost reply books once, and a freed earlier slot is one tap away', async ({ stage }) => {
  const [member, psychologist] = await stage.pair(WEDNESDAY);
  const other = await stage.member();
  const theirs = await book(other, psychologist, '03-03T08:00');
  const page = await stage.open(member, '/book', 'UTC');
  let lose = true;
  await page.route('**/api/appointments', async (route) => {
    if (route.request().method() !== 'POST' || !lose) return route.continue();
    lose = false;
    await route.fetch();
    await route.abort();
  });
  await button(page, /First available/).click();
  await button(page, 'Confirm booking').click();
  await expect(page.getByRole('alert')).toContainText("We can't reach the server");
  await button(page, 'Confirm booking').click();
  await expect(page.getByText('09:00 – 09:50')).toBeVisible();
  expect((await member.call(appointmentApi.list)).items).toHaveLength(1);

  await cancel(other, theirs);
  await button(page, 'Swap to Wed 3 Mar, 08:00').click();
  await expect(page.getByText('08:00 – 08:50')).toBeVisible();
  const download = page.context().waitForEvent('request', (sent) => sent.url().includes('.ics'));
  await button(page, /Add to calendar/).click();
  expect(await (await fetch((await download).url())).text()).toContain('DTSTART:20270303T080000Z');

  await button(page, 'Cancel appointment').click();
  await expect(page.getByText(/will be freed for someone else/)).toBeVisible();
  await button(page, 'Yes, cancel it').click();
  await expect(button(page, 'Book again')).toBeVisible();
});

test('a psychologist sets hours, sees a booking arrive, is warned, and cancels', async ({
  stage,
}) => {
  const [member, psychologist] = await stage.pair();
  const home = await stage.open(member, `/book/${psychologist.id}`, 'UTC');
  await expect(
    home.getByText('No slots in the next 14 days — message a therapist instead.'),
  ).toBeVisible();
  await tab(home, 'Support').click();

  const desk = await stage.open(psychologist, '/', 'Europe/Paris');
  await button(desk, /Complete your profile/).click();
  await desk.getByRole('textbox', { name: 'Name' }).fill('Dr Ida Berg');
  await button(desk, 'Save').click();
  await expect(desk.getByText('Saved', { exact: true })).toBeVisible();
  await button(desk, 'Back').click();
  await button(desk, /Set your weekly hours/).click();
  await button(desk, /^Tuesday/).click();
  await button(desk, 'Add hours').click();
  await button(desk, 'Save').click();
  await expect(desk.getByText('The first is Tue 2 Mar, 09:00')).toBeVisible();

  await book(member, psychologist, '03-02T09:00');
  await button(desk, /Add time off/).click();
  await expect(desk.getByText(/leaves a booking outside your hours/)).toBeVisible();
  await button(desk, 'Save').click();
  await expect(button(desk, 'Tue 2 Mar, 10:00')).toBeVisible();

  await button(desk, /Add extra hours/).click();
  await desk.getByLabel('Day', { exact: true }).last().fill('2027-03-28');
  await desk.getByLabel('From', { exact: true }).fill('02:30');
  await expect(desk.getByRole('alert')).toContainText('02:30 does not exist on this day');
  await button(desk, 'Close').click();

  await tab(desk, 'Agenda').click();
  await desk.getByRole('radio', { name: 'Tuesday 2 March, 1 appointment' }).click();
  await button(desk, /^10:00/).click();
  await button(desk, 'Cancel appointment').click();
  await button(desk, 'Yes, cancel it').click();
  await expect(heading(home, 'Your appointment was cancelled')).toBeVisible();
  await expect(home.getByText(/Dr Ida Berg had to cancel/).last()).toBeVisible();
  await button(home, 'Dismiss').click();
  await expect(heading(home, 'Your appointment was cancelled')).toBeHidden();
});
