import { challengeApi } from '@respite/core/challenges/api';
import { companyWithChallenge, FEBRUARY } from '../../backend/src/challenges/test/company';
import { button } from '../controls';
import { chooseAction, signInToConsole } from '../console';
import { expect, signIn, test } from '../fixture';
import { LONG_NAME, look, lookAtTrouble } from './look';

const NOW = '2027-02-10T12:00Z';
const LONG_TEAM = 'Customer Success and Implementation, Northern Europe';
const LONG_TITLE = 'From the head office to the Lisbon office on foot, all together';

test.use({ serverOptions: { now: NOW }, timezoneId: 'UTC' });
test.beforeEach(({ page }) => page.clock.install({ time: NOW }));

test('the Team tab, with no challenge', async ({ page, server }) => {
  const member = await server.addAccount('member', { firstName: LONG_NAME });
  await lookAtTrouble(page, 'team', '**/api/challenges*', async () => {
    await signIn(page, server, member);
    await page.getByRole('tab', { name: 'Team' }).click();
  });
  await expect(page.getByText('No team challenge right now.').last()).toBeVisible();
  await look(page, 'team-empty');
});

test('a member joins, and follows the leaderboard', async ({ page, server }) => {
  const acme = await companyWithChallenge(server);
  const [ana] = await acme.team(LONG_TEAM, [null, 60_000, 30_000]);
  await acme.team('Sales', [52_000, 48_000, 61_000, 39_000, 50_000]);
  await acme.team('Legal', [70_000]);
  const others = [
    { title: LONG_TITLE, metric: 'distance_m', startDate: '2027-03-01', endDate: '2027-03-31' },
    { title: 'New year steps', startDate: '2027-01-04', endDate: '2027-01-31' },
  ] as const;
  for (const other of others) {
    await acme.admin.call(challengeApi.create, { body: { ...FEBRUARY, ...other } });
  }

  await signIn(page, server, ana);
  await page.getByRole('button', { name: /February steps/ }).click();
  await expect(page.getByLabel(`Place 2, ${LONG_TEAM}, Your team, 30,000 steps`)).toBeVisible();
  await expect(page.getByLabel('Legal, Not shown yet')).toBeVisible();
  await look(page, 'challenge');
  await button(page, 'Join').click();
  await expect(page.getByText(/teammates may be able to work out your steps/)).toBeVisible();
  await look(page, 'join');
  await button(page, 'Join the challenge').click();
  await expect(page.getByText(/sync from the Respite app on your phone/)).toBeVisible();

  await acme.send(ana, { '2027-02-09': 64_500, '2027-02-10': 7500 });
  await page.goto(`/challenges/${acme.params.id}`);
  await expect(page.getByLabel(`Place 1, ${LONG_TEAM}, Your team, 54,000 steps`)).toBeVisible();
  await expect(page.getByText('Today: 7,500 steps')).toBeVisible();
  await look(page, 'challenge-joined');
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Happening now',
    'Coming up',
    'Past',
  ]);
  await expect(page.getByText('72,000 of 200,000 steps')).toBeVisible();
  await look(page, 'team');
});

test('an admin starts a challenge, sees one total, and deletes one', async ({ page, server }) => {
  const acme = await companyWithChallenge(server);
  const [ana] = await acme.team('Sales', [52_000, 48_000, 61_000, 39_000, 50_000]);
  server.clock.set('2027-02-11T09:00Z');
  await page.setViewportSize({ width: 1280, height: 844 });
  await signInToConsole(page, server, acme.admin);
  await page.getByRole('link', { name: 'Challenges' }).click();
  await button(page, 'New challenge').click();
  await page.getByLabel('Title').fill(LONG_TITLE);
  await page.getByLabel('What counts').selectOption('Distance');
  await page.getByLabel('Last day').fill('2027-02-01');
  await button(page, 'Create challenge').click();
  await expect(page.getByText('The last day cannot come before the first.')).toBeVisible();
  await look(page, 'console-new');
  await page.getByLabel('Last day').fill('2027-03-09');
  await button(page, 'Create challenge').click();
  await expect(page.getByRole('row', { name: LONG_TITLE })).toContainText('140 kmNot shown yet');
  await expect(page.getByRole('row', { name: 'February steps' })).toContainText('250,000 steps');
  await look(page, 'console');

  await chooseAction(page, 'February steps', 'Delete');
  await button(page, 'Delete').click();
  await expect(page.getByRole('row', { name: 'February steps' })).toBeHidden();
  expect((await ana.call(challengeApi.list)).items).toMatchObject([
    { title: LONG_TITLE, metric: 'distance_m', startDate: '2027-02-10', goal: 140_000 },
  ]);
});
