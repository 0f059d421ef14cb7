import { addManySessions, addSession } from '../backend/src/catalog/test/catalog';
import { button } from './controls';
import { expect, signIn, test } from './fixture';

test('from the yoga home, through a theme and a class, to a tick and a streak', async ({
  page,
  server,
}) => {
  const pose = { startSec: 0, title: 'Low lunge', easier: 'Use a chair.', pictureKey: null };
  const hips = { topic: 'Hips', durationSec: 4, notice: 'Synthetic voice.', chapters: [pose] };
  await addSession(server.services, { ...hips, title: 'Hips, deeper', level: 'intermediate' });
  await addSession(server.services, { ...hips, title: 'Hips, gently' });
  await addSession(server.services, {
    ...hips,
    title: 'Hips, seated',
    traits: ['chair'],
    areas: ['hips', 'wrists'],
  });
  await signIn(page, server, await server.addAccount('member'));

  await button(page, 'See all').click();
  await button(page, /^Hips, For hips, 0 of 3 done/).click();
  await button(page, /^Start here, Hips, gently/).click();
  await expect(page.getByText('Synthetic voice.')).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveText('Low lunge4 sEasier: Use a chair.');
  await page.getByRole('checkbox', { name: 'Favourite' }).click();
  await button(page, 'Play').click();

  await expect(button(page, /^Up next, Hips, seated/)).toBeVisible({ timeout: 20_000 });
  await page.getByRole('radio', { name: 'Too easy' }).last().click();
  await expect(button(page, /^A step up, Hips, deeper/)).toBeVisible();
  await button(page, 'Done').click();
  await button(page, 'Back').click();
  await expect(button(page, /^Hips, gently.*Completed/)).toBeVisible();
  await expect(button(page, /^A step up, Hips, deeper/)).toBeVisible();

  await button(page, 'Back').click();
  await expect(button(page, /^Hips, For hips, 1 of 3 done/)).toBeVisible();
  await button(page, /^What do you need now/).click();
  for (const name of ['Hips', 'Wrists', 'On a chair']) {
    await page.getByRole('checkbox', { name, exact: true }).click();
  }
  await expect(button(page, 'Play Hips, seated')).toBeVisible();

  await page.goto(`${server.url}/home`);
  await expect(page.getByRole('img', { name: /^Current streak: 1 day/ })).toBeVisible();
  await page.goto(`${server.url}/explore`);
  await page.getByRole('radio', { name: 'Favourites' }).click();
  await expect(button(page, /^Hips, /)).toHaveText([/Hips, gently/]);
});

test('with 5,000 sessions, Explore mounts few rows and downloads the catalog once', async ({
  page,
  server,
}) => {
  await addManySessions(server.services, 5000);
  await signIn(page, server, await server.addAccount('member'));
  await page.getByRole('tab', { name: 'Explore' }).click();
  const rows = page.getByRole('button', { name: /\d min/ });

  await page.getByRole('searchbox').fill('gentel sholders');
  await expect(rows.first()).toContainText('Gentle shoulders');
  await page.getByRole('searchbox').fill('gentle');
  await expect(page.getByText(/^1\d{3} results$/)).toBeVisible();
  const seen = new Set<string>();
  await expect(async () => {
    await rows.last().scrollIntoViewIfNeeded({ timeout: 1000 });
    for (const text of await rows.allTextContents()) seen.add(text);
    expect(seen.size).toBeGreaterThan(150);
  }).toPass({ intervals: [50] });
  expect(await rows.count()).toBeLessThan(70);

  const answer = page.waitForResponse(/\/api\/catalog/);
  await page.reload();
  expect(Object.keys(await (await answer).json())).toEqual(['version']);
  await expect(page.getByRole('button', { name: /^Fitness, 100\d sessions/ })).toBeVisible();
});
