import { expect, signIn, test } from '../fixture';
import { LONG_NAME, look } from './look';

test('the frame: tabs, a sheet, a question and a toast', async ({ page, server }) => {
  const button = (name: string | RegExp) => page.getByRole('button', { name });
  await signIn(page, server, await server.addAccount('member', { firstName: LONG_NAME }));
  await page.goto('/settings');
  await button(/^First name/).click();
  await page.getByRole('textbox').fill('');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toBeVisible();
  await look(page, 'sheet');
  await page.keyboard.press('Escape');

  await button(/^Sign out/).click();
  await look(page, 'question');
  await button('Cancel').click();

  await page.context().setOffline(true);
  await page.getByRole('switch', { name: /^Show my streak/ }).click();
  await expect(page.getByText("We can't reach the server.")).toBeVisible();
  await look(page, 'offline-toast');
});
