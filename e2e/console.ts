import { expect, type Page } from '@playwright/test';
import { button } from './controls';

export async function signInToConsole(
  page: Page,
  server: { url: string },
  { email, password }: { email: string; password: string },
): Promise<void> {
  await page.goto(`${server.url}/console`);
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('navigation')).toBeVisible();
}

export async function chooseFile(
  page: Page,
  buttonName: string,
  name: string,
  contents: string | Buffer,
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await button(page, buttonName).click();
  await (
    await chooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(contents) });
}

export async function chooseAction(page: Page, rowName: string, action: string): Promise<void> {
  await button(page, `Actions for ${rowName}`).click();
  await page.getByRole('menuitem', { name: action, exact: true }).click();
}
