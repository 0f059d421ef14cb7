import { catalogApi } from '@respite/core/catalog/catalog-api';
import { catalog } from '../../backend/src/catalog';
import { addSession } from '../../backend/src/catalog/test/catalog';
import { button } from '../controls';
import { chooseFile, signInToConsole } from '../console';
import { expect, test } from '../fixture';
import { LONG_NAME, look } from './look';

test.use({ viewport: { width: 1280, height: 800 } });

test('an editor reviews the starter library of a public server, and publishes it', async ({
  page,
  server,
}) => {
  const { services } = server;
  const PUBLIC_URL = 'https://respite.test';
  await catalog.start?.({ ...services, settings: { ...services.settings, PUBLIC_URL } });
  await addSession(services, { title: `An evening with ${LONG_NAME}`, published: false });
  const member = await server.addAccount('member');
  async function shown(): Promise<number[]> {
    const { sessions, programs, themes } = (await member.call(catalogApi.whole, { query: {} }))
      .catalog!;
    return [sessions.length, programs.length, themes.length];
  }
  const dialog = page.getByRole('dialog');
  const open = (name: string) => page.getByRole('navigation').getByRole('link', { name }).click();
  await signInToConsole(page, server, await server.addAccount('editor'));

  await expect(page.getByText('0 of 38 published.')).toBeVisible();
  expect(await shown()).toEqual([0, 0, 0]);
  await look(page, 'sessions');
  await button(page, 'Publish all').click();
  await button(dialog, 'Publish all').click();
  await expect(page.getByText('38 of 38 published.')).toBeVisible();
  expect(await shown()).toEqual([38, 12, 6]);
  await button(page, 'Unpublish all').click();
  await button(dialog, 'Unpublish all').click();
  await expect.poll(shown).toEqual([0, 0, 0]);

  await button(page, 'First squats').click();
  await chooseFile(page, 'Replace recording', 'class.mp4', 'Not a recording');
  await expect(page.getByText('This is not an MP4 file.')).toBeVisible();
  await look(page, 'session');

  await open('Programs');
  await button(page, 'Start meditating').click();
  await look(page, 'program');
  await page.keyboard.press('Escape');
  await open('Yoga themes');
  await button(page, 'Balance').click();
  await look(page, 'theme');
  await page.keyboard.press('Escape');
  await open('Experts');
  await button(page, 'New expert').click();
  await button(dialog, 'Save').click();
  await look(page, 'expert');
});
