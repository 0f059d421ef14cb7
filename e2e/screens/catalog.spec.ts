import { practiceApi } from '@respite/core/practice/api';
import { subDays } from 'date-fns';
import { publishedCatalog } from '../../backend/src/catalog/published';
import { addSession } from '../../backend/src/catalog/test/catalog';
import { expect, expectAccessible, signIn, test } from '../fixture';
import { button } from '../controls';
import { LONG_NAME, look, lookAtTrouble } from './look';

test.use({ serverOptions: { starterLibrary: true } });

test('Home, Explore and yoga', async ({ page, server }) => {
  test.slow();
  const member = await server.addAccount('member', { firstName: LONG_NAME, goals: ['stress'] });
  const { catalog } = await publishedCatalog(server.services);
  for (const [daysAgo, title] of ['Ease your back', 'A longer breath out'].entries()) {
    const sessionId = catalog.sessions.find((session) => session.title === title)!.id;
    const completedAt = subDays(new Date(), daysAgo + 1).toISOString();
    await member.call(practiceApi.complete, {
      body: { sessionId, completedAt, timezone: 'UTC', minutes: 4 },
    });
  }
  await addSession(server.services, {
    title: 'A very long and unhurried sequence for the end of a day of back-to-back meetings',
    topic: 'Hips, hamstrings and everything below the waist',
    durationSec: 5,
  });
  const back = () => button(page, 'Back').click();

  await lookAtTrouble(page, 'home', '**/api/catalog*', () => signIn(page, server, member));
  await look(page, 'home');

  await button(page, 'See all').click();
  await look(page, 'yoga');
  await button(page, /^What do you need now/).click();
  await page.getByRole('checkbox', { name: 'Neck' }).click();
  await look(page, 'need');
  await back();
  await button(page, /^Back tension, /).click();
  await look(page, 'theme');
  await button(page, /^Ease your back/).click();
  await look(page, 'class');

  await button(page, 'Play again').click();
  await button(page, 'Next pose').click();
  await button(page, 'Next pose').click();
  await button(page, 'Pause').click();
  await look(page, 'class-player');
  // `look` draws its own sizes, of which 1280 is the wide layout. This is a phone on its side.
  const upright = page.viewportSize()!;
  await page.setViewportSize({ width: upright.height, height: upright.width });
  await expect
    .poll(async () => (await page.locator('video').boundingBox())?.width)
    .toBe(upright.height);
  await expectAccessible(page);
  await button(page, 'Close player').click();
  await page.setViewportSize(upright);

  await page.getByRole('tab', { name: 'Explore' }).click();
  await look(page, 'explore');
  await button(page, /^Fitness, 6 sessions/).click();
  await expect(page.getByRole('radio', { name: 'Fitness' })).toBeInViewport();
  await look(page, 'fitness');
  await button(page, 'Filters').click();
  await look(page, 'filters');
  await button(page, /^Show \d/).click();
  await page.getByRole('radio', { name: 'Meditation' }).click();
  await button(page, /Program/).click();
  await look(page, 'program');
  await back();
  await page.getByRole('searchbox').fill('xylophone');
  await expect(page.getByText('Nothing found')).toBeVisible();
  await look(page, 'nothing-found');

  await page.goto('/home');
  await button(page, 'Sleepless: Rain on the roof').click();
  await look(page, 'soundscape');
  await page.goto(`/sessions/${member.id}`);
  await expect(page.getByText('This is no longer available')).toBeVisible();
  await look(page, 'withdrawn');
});
