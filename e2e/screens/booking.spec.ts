import { meApi } from '@respite/core/accounts/me-api';
import { appointmentApi } from '@respite/core/booking/appointment-api';
import { availabilityApi } from '@respite/core/booking/availability-api';
import { psychologistApi, type ProfileInput } from '@respite/core/booking/psychologist-api';
import { callsApi } from '@respite/core/calls/calls-api';
import sharp from 'sharp';
import { at, book, cancel, slotsOf } from '../../backend/src/booking/test/actions';
import type { TestAccount } from '../../backend/src/test/people';
import { test } from '../booking-stage';
import { chooseFile } from '../console';
import { button, heading, tab } from '../controls';
import { expect } from '../fixture';
import { LONG_NAME, look, lookAtTrouble } from './look';

// The server is at 08:00 UTC on Monday 1 March 2027.
const HOURS = [1, 2, 3, 5].flatMap((weekday) => [
  { weekday, from: '09:00', to: '13:00' },
  { weekday, from: '15:00', to: '19:00' },
]);

const PROFILE: ProfileInput = {
  displayName: `Dr ${LONG_NAME}`,
  bio: 'I work with people who are worn out by their jobs or cannot switch off at night. We go at your pace, and you leave each hour with one small thing to try before the next.',
  specialties: ['stress', 'burnout', 'work-conflict', 'sleep'],
  languages: ['en', 'de', 'pl', 'uk'],
};

async function setUp(psychologist: TestAccount, profile: ProfileInput, timezone = 'Europe/London') {
  await psychologist.call(psychologistApi.saveProfile, { body: profile });
  await psychologist.call(availabilityApi.saveWeekly, { body: { timezone, hours: HOURS } });
  return psychologist;
}

test('a member chooses, books, and hears of a cancellation', async ({ stage, server }) => {
  const member = await stage.member({ firstName: LONG_NAME, privateEmail: 'own@home.test' });
  const psychologist = await setUp(await stage.psychologist(), PROFILE);
  const colleague = { ...PROFILE, displayName: 'Noor Haddad', bio: 'Grief and family life.' };
  await setUp(await stage.psychologist(), { ...colleague, specialties: ['grief'] }, 'Asia/Dubai');
  await stage.psychologist(undefined, { firstName: 'Tomás' });
  server.clock.set(at('02-22T08:00'));
  const params = await book(member, psychologist, '02-23T10:00');
  server.clock.set(at('02-23T10:00'));
  for (const each of [member, psychologist]) await each.call(callsApi.join, { params });
  server.clock.set(at('03-01T08:00'));

  const page = await stage.open(member, '/support', 'Europe/London');
  await expect(button(page, /Emergency help/)).toBeVisible();
  await look(page, 'support');
  await lookAtTrouble(page, 'psychologists', '**/api/psychologists*', () =>
    button(page, /Book a psychologist/).click(),
  );
  await expect(button(page, /Next free/).first()).toContainText('You met last time');
  await look(page, 'psychologists');
  await page.getByRole('radio', { name: 'Grief' }).click();
  await expect(button(page, /Next free/)).toHaveText([/Noor Haddad/]);
  await page.getByRole('radio', { name: 'Any topic' }).click();
  await button(page, /^Tomás/).click();
  await expect(page.getByText(/^No slots in the next 14 days/)).toBeVisible();
  await look(page, 'slots-none');
  await button(page, 'Back').click();

  await button(page, /You met last time/).click();
  await page.getByRole('radio', { name: 'Wednesday 3 March, 8 free slots' }).click();
  await look(page, 'slots');
  await button(page, '10:00').click();
  await look(page, 'confirm');
  const rival = await stage.member();
  const theirs = await book(rival, psychologist, '03-03T10:00');
  await button(page, 'Confirm booking').click();
  await expect(button(page, 'Wed 3 Mar, 11:00')).toBeVisible();
  await look(page, 'slot-taken');
  await button(page, 'Wed 3 Mar, 11:00').click();
  await button(page, 'Confirm booking').click();
  await expect(page.getByRole('timer')).toHaveText('Starts in 2 days');

  await cancel(rival, theirs);
  await expect(button(page, 'Swap to Wed 3 Mar, 10:00')).toBeVisible();
  await look(page, 'appointment');
  await button(page, 'Cancel appointment').click();
  await look(page, 'cancel');
  await button(page, 'Keep it').click();
  await tab(page, 'Support').click();
  await expect(heading(page, 'Next appointment')).toBeVisible();
  await button(page, /Book a psychologist/).click();
  await button(page, /First available/).click();
  await button(page, 'Confirm booking').click();
  await expect(heading(page, 'You already have an appointment')).toBeVisible();
  await look(page, 'second-booking');
  await button(page, 'Keep my current time').click();
  await button(page, 'Back').click();

  await cancel(psychologist, (await member.call(appointmentApi.list)).items[0]!);
  await expect(heading(page, 'Your appointment was cancelled')).toBeVisible();
  await look(page, 'support-cancelled');
  await button(page, 'Past appointments').click();
  await expect(button(page, /23 Feb 2027/)).toContainText('Completed');
  await look(page, 'past');

  await psychologist.call(meApi.delete, { body: { password: psychologist.password } });
  await button(page, /23 Feb 2027/).click();
  await button(page, 'Book again').click();
  await expect(page.getByText('This psychologist no longer sees people here')).toBeVisible();
});

test('a psychologist reopens a slot, edits hours and adds a photo', async ({ stage, server }) => {
  const psychologist = await setUp(await stage.psychologist(), PROFILE);
  const client = (firstName: string) => stage.member({ firstName, timezone: 'America/Sao_Paulo' });
  const [late, absent] = [await client('Jonas'), await client('Priya')];
  server.clock.set(at('03-01T06:00'));
  await book(absent, psychologist, '03-01T09:00');
  await cancel(late, await book(late, psychologist, '03-01T16:00'));
  await book(await client(LONG_NAME), psychologist, '03-01T11:00');
  await book(await client('Ola'), psychologist, '03-02T18:00');
  server.clock.set(at('03-01T10:52'));

  const page = await stage.open(psychologist, '/agenda', 'Europe/London');
  await expect(button(page, /^09:00/)).toContainText('Client absent');
  await look(page, 'agenda');
  await page.getByRole('radio', { name: 'Week', exact: true }).click();
  await page.getByRole('heading', { name: 'Tuesday 2 March' }).scrollIntoViewIfNeeded();
  await look(page, 'agenda-week');
  await button(page, /Late cancellation/).click();
  await look(page, 'late-cancellation');
  expect(await slotsOf(late, psychologist)).not.toContain('03-01T16:00');
  await button(page, 'Reopen this slot').click();
  await expect(page.getByText('Members can book this slot again')).toBeVisible();
  expect(await slotsOf(late, psychologist)).toContain('03-01T16:00');

  await tab(page, 'Availability').click();
  await button(page, /^Tuesday/).click();
  await page.getByLabel('To', { exact: true }).last().fill('18:00');
  await expect(
    page.getByText(/leaves a booking outside your hours \(Tue 2 Mar, 18:00/),
  ).toBeVisible();
  await look(page, 'weekday');
  await button(page, 'Save').click();
  await expect(button(page, 'Tue 2 Mar, 18:00')).toBeVisible();
  await look(page, 'availability');
  await button(page, /Add time off/).click();
  await page.getByRole('radio', { name: 'Part of a day' }).click();
  await look(page, 'time-off');
  await button(page, 'Close').click();

  const hours = [{ weekday: 1, from: '06:00', to: '07:00' }];
  await psychologist.call(availabilityApi.saveWeekly, {
    body: { timezone: 'America/New_York', hours },
  });
  await button(page, 'Switch my hours to London time').click();
  await expect(
    page.getByText(/leaves a booking outside your hours \(Mon 1 Mar, 11:00/),
  ).toBeVisible();
  await button(page, 'Switch anyway').click();
  await expect(page.getByText(/^In London time/)).toBeVisible();

  await page.goto(`${server.url}/practice`);
  await chooseFile(page, 'Add a photo', 'cv.png', 'Not a picture');
  await expect(page.getByRole('status').getByText(/JPEG/)).toBeVisible();
  const create = { width: 4000, height: 3000, channels: 3, background: '#c9a98c' } as const;
  const photo = sharp({ create }).withExif({ IFD3: { GPSLatitudeRef: 'N' } });
  await chooseFile(page, 'Add a photo', 'me.jpg', await photo.jpeg().toBuffer());
  await expect(button(page, 'Change photo')).toBeVisible();
  await look(page, 'profile');
  const { photoUrl } = (await late.call(psychologistApi.list)).items[0]!;
  const served = await sharp(await (await fetch(photoUrl!)).arrayBuffer()).metadata();
  expect([served.width, served.exif]).toEqual([1280, undefined]);
});
