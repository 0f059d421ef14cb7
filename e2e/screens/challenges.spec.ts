import { expect, signIn, test } from '../fixture';
import { LONG_NAME, look, lookAtTrouble } from './look';

test('the Team tab', async ({ page, server }) => {
  const member = await server.addAccount('member', { firstName: LONG_NAME });
  await lookAtTrouble(page, 'team', '**/api/challenges*', async () => {
    await signIn(page, server, member);
    await page.getByRole('tab', { name: 'Team' }).click();
  });
  await expect(page.getByText('No team challenge right now.').last()).toBeVisible();
  await look(page, 'team-empty');
});
