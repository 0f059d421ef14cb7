import { TINY_PNG, tinyMp4 } from '../backend/src/catalog/test/media';
import { chooseAction, chooseFile, signInToConsole } from './console';
import { button } from './controls';
import { expect, signIn, test } from './fixture';

test.use({ viewport: { width: 1280, height: 800 } });

test('an editor publishes a class in a new theme, and a member plays it', async ({
  page,
  server,
}) => {
  await signInToConsole(page, server, await server.addAccount('editor'));
  const dialog = page.getByRole('dialog');
  const open = (name: string) => page.getByRole('navigation').getByRole('link', { name }).click();
  const save = async () => {
    await button(dialog, 'Save').click();
    await expect(dialog).toBeHidden();
  };

  await open('Experts');
  await button(page, 'New expert').click();
  await dialog.getByLabel('Name').fill('Test teacher');
  await chooseFile(page, 'Add photo', 'teacher.png', TINY_PNG);
  await expect(button(page, 'Replace photo')).toBeVisible();
  await save();

  await open('Sessions');
  await page.getByRole('link', { name: 'New session' }).click();
  await page.getByLabel('Title').fill('Open your hips');
  const recording = await tinyMp4({ durationSec: 90 });
  await chooseFile(page, 'Upload recording', 'class.mp4', recording.subarray(0, -3000));
  await expect(page.getByRole('main').getByRole('alert')).toContainText('cut short');
  await chooseFile(page, 'Upload recording', 'class.mp4', recording);
  await chooseFile(
    page,
    'Add captions (WebVTT or SRT)',
    'class.srt',
    '1\n00:00:00,000 --> 00:01:00,000\nSit tall.',
  );
  await expect(page.getByText('Video · 1:30 · 1 caption')).toBeVisible();

  const opening = page.waitForEvent('popup');
  await page.getByRole('link', { name: 'Add a theme in a new tab' }).click();
  const tab = await opening;
  await button(tab, 'New theme').click();
  await tab.getByLabel('Name').fill('Tight hips');
  await tab.getByLabel('What it is for').fill('After a day of sitting');
  await button(tab, 'Save').click();
  await expect(button(tab, 'Tight hips')).toBeVisible();
  await tab.close();
  // Without a screen, no tab is ever hidden or shown.
  await page.evaluate(() => dispatchEvent(new Event('visibilitychange')));
  await page.getByLabel('Theme').selectOption('Tight hips');
  await page.getByLabel('Expert').selectOption('Test teacher');
  for (const [at, [start, name]] of [
    ['0:01:05', 'Rest'],
    ['0:00', 'Easy seat'],
  ].entries()) {
    await button(page, 'Add a pose').click();
    const pose = page.getByRole('group', { name: `Pose ${at + 1}` });
    await pose.getByLabel('Starts at').fill(start!);
    await pose.getByLabel('Name').fill(name!);
  }
  await button(page, 'Preview pose 1').click();
  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(65);
  await button(page, 'Save as draft').click();
  await expect(page.getByText('A yoga class needs a level.')).toBeVisible();
  await page.getByLabel('Level').selectOption('Beginner');
  await button(page, 'Save as draft').click();

  await expect(page.getByRole('row', { name: /Open your hips.*Draft/ })).toBeVisible();
  await chooseAction(page, 'Open your hips', 'Publish');
  await expect(page.getByText('Published. Members can see it now.')).toBeVisible();

  await open('Programs');
  await button(page, 'New program').click();
  await dialog.getByLabel('Title').fill('Hips, step by step');
  await dialog.getByLabel('Theme').selectOption('Tight hips');
  await dialog.getByLabel('Expert').selectOption('Test teacher');
  await dialog.getByLabel('Add a session').selectOption('Open your hips');
  await dialog.getByLabel('Published').check();
  await save();
  await expect(page.getByRole('row', { name: /Hips, step by step.*1 session/ })).toBeVisible();

  await signIn(page, server, await server.addAccount('member'));
  await page.getByRole('button', { name: /^Play Open your hips/ }).click();
  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);
  await expect(page.getByText('Sit tall.')).toBeVisible();
  await button(page, 'Next pose').click();
  await expect(page.getByRole('heading', { name: 'Rest' })).toBeVisible();
});
