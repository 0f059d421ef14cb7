import type { Page } from '@playwright/test';
import { practiceApi } from '@respite/core/practice/api';
import { addSession } from '../../backend/src/catalog/test/catalog';
import { expect, signIn, test } from '../fixture';
import { button } from '../controls';
import { download, play, playFast } from '../playing';
import { LONG_NAME, look, lookAtTrouble } from './look';

const LONG_TITLE = 'Letting go of the working day when your thoughts will not stop circling';
const NOW = new Date('2027-03-18T18:00:00Z');

const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

async function lookAtSheet(page: Page, opener: RegExp, name: string): Promise<void> {
  await button(page, opener).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await look(page, name);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test.describe('on a day in March', () => {
  test.use({ serverOptions: { now: NOW }, timezoneId: 'UTC' });

  test('Profile and Settings', async ({ page, server }) => {
    const { id: sessionId } = await addSession(server.services, { title: LONG_TITLE });
    const { id: companyId } = await server.addCompany({ name: `${LONG_NAME} & Daughters` });
    const member = await server.addAccount('member', { firstName: LONG_NAME, companyId });
    await page.clock.install({ time: NOW });
    await lookAtTrouble(page, 'profile', '**/api/me/progress*', async () => {
      await signIn(page, server, member);
      await openTab(page, 'Profile');
    });
    await expect(page.getByText('Your calendar fills as you practise.')).toBeInViewport();
    await look(page, 'profile-empty');

    for (const day of ['02', '03', '04', '05', '06', '09', '11', '15', '16', '17', '18']) {
      await member.call(practiceApi.complete, {
        body: { sessionId, completedAt: `2027-03-${day}T07:30:00Z`, timezone: 'UTC', minutes: 10 },
      });
    }
    await page.clock.fastForward('01:00');
    await page.reload();
    await expect(page.getByText('11 days of practice')).toBeVisible();
    await look(page, 'profile');
    await lookAtSheet(page, /^Today, .* practised$/, 'day');
    await lookAtSheet(page, /Daily reminder/, 'reminder');
    await button(page, /Delete/).scrollIntoViewIfNeeded();
    await look(page, 'profile-end');

    await page.setViewportSize({ width: 320, height: 844 });
    const widthOfDay = async () => (await button(page, /^Today/).boundingBox())?.width;
    await expect.poll(widthOfDay).toBeGreaterThanOrEqual(44);
    await expect.poll(widthOfDay).toBeLessThan(46);

    await button(page, 'Settings').click();
    await expect(page.getByRole('switch', { name: /Show my streak/ })).toBeChecked();
    await look(page, 'settings');
    await lookAtSheet(page, /Goals/, 'goals');
    await lookAtSheet(page, /First name/, 'name');
  });
});

test('the player and Downloads', async ({ page, server }) => {
  const audio = { mediaType: 'audio', level: null } as const;
  const captions = [
    { startSec: 0, endSec: 600, text: 'Let your shoulders drop, and breathe out.' },
  ];
  const meditation = { ...audio, category: 'meditation', topic: 'Stress management' } as const;
  const add = async (changes: Parameters<typeof addSession>[1]) =>
    (await addSession(server.services, changes)).id;
  const long = await add({ ...meditation, title: LONG_TITLE, captions });
  const short = await add({ ...meditation, title: 'One breath', durationSec: 20 });
  const rain = await add({ ...audio, category: 'sleep', topic: 'Soundscapes', title: 'Soft rain' });
  await signIn(page, server, await server.addAccount('member'));
  await page.goto('/downloads');
  await expect(page.getByText('Nothing downloaded yet')).toBeVisible();
  await look(page, 'downloads-empty');

  await page.goto(`/sessions/${rain}`);
  await play(page);
  await lookAtSheet(page, /Sleep timer/, 'sleep-timer');
  await button(page, 'Sleep timer').click();
  await page.getByRole('radio', { name: /^15 minutes/ }).click();
  await expect(button(page, /^Stops at/)).toBeVisible();
  await look(page, 'sleep');

  await page.route('**/api/completions', (route) => {
    const unknown = { sessionId: '00000000-0000-4000-8000-000000000000' };
    return route.continue({ postData: { ...route.request().postDataJSON(), ...unknown } });
  });
  await download(page, short);
  await playFast(page);
  await expect(page.getByText('Nicely done')).toBeVisible();
  await expect(page.getByText(/You’ll find it in Profile/)).toBeHidden();
  await look(page, 'finish');

  await page.goto(`/sessions/${long}`);
  await page.route('**/api/files/**', (route) => route.abort());
  await button(page, /^Download/).click();
  await expect(button(page, /Try the download again/)).toBeVisible();
  await button(page, 'Play').click();
  await expect(page.getByText("This session won't play")).toBeVisible();
  await expect(page.getByRole('status').getByText(/download didn't finish/)).toBeHidden();
  await look(page, 'player-failed');
  await page.unroute('**/api/files/**');
  await button(page, 'Try again').click();
  await expect(page.getByText(captions[0]!.text)).toBeVisible();
  await look(page, 'player');

  await button(page, 'Minimise player').click();
  await openTab(page, 'Profile');
  await expect(page.getByText(/counts on this device/)).toBeVisible();
  await look(page, 'refused');
  await button(page, /Downloads/).click();
  await expect(page.getByText("Didn't finish", { exact: true })).toBeVisible();
  await look(page, 'downloads');
  await lookAtSheet(page, /^Remove the download/, 'remove');
});
