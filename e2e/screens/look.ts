import { basename } from 'node:path';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from '../fixture';

export const LONG_NAME = 'Maria-Aleksandra Wolfeschlegelstein';
const SCHEMES = ['light', 'dark'] as const;
/** The dark theme changes nothing but colours. */
const RULES = { light: undefined, dark: ['color-contrast', 'link-in-text-block'] };
const WIDTHS = [320, 390, 1280];

async function photograph(page: Page, name: string): Promise<void> {
  const area = basename(test.info().file, '.spec.ts');
  // A screen lays itself out again, and its theme fades in, after each change.
  await page.waitForTimeout(350);
  await page.screenshot({ path: `screenshots/${area}/${name}.png` });
}

/** Doubles every text but the tab bar's, and nothing else, as a phone's largest text setting does. */
async function withLargeText(page: Page, during: () => Promise<void>): Promise<void> {
  const restore = await page.evaluateHandle(() => {
    const texts = [...document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea')]
      .map((text) => ({ text, was: sizeIn(text.style), ...sizeOf(text) }))
      .filter(({ text, isIcon }) => !isIcon && !text.closest('nav [role=tablist]'));
    // Only these are put back: the theme may change the colours meanwhile.
    function sizeIn({ fontSize, lineHeight }: CSSStyleDeclaration) {
      return { fontSize, lineHeight };
    }
    function sizeOf(text: HTMLElement) {
      const style = getComputedStyle(text);
      return { ...sizeIn(style), isIcon: /icons/i.test(style.fontFamily) };
    }
    for (const { text, fontSize, lineHeight } of texts) {
      text.style.fontSize = `calc(2 * ${fontSize})`;
      text.style.lineHeight = `calc(2 * ${lineHeight})`;
    }
    return () => texts.forEach(({ text, was }) => Object.assign(text.style, was));
  });
  await during();
  await restore.evaluate((undo) => undo());
}

/** Text outside a `<Text>`, which a browser draws and a phone refuses. */
function bareTexts(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    [
      ...document.querySelectorAll(
        '[class*="css-"]:not([class*="mantine"], [dir], [dir=auto] *, textarea)',
      ),
    ]
      .flatMap(({ childNodes }) => [...childNodes])
      .flatMap((node) => (node instanceof Text && node.data ? [node.data] : [])),
  );
}

/**
 * Holds what the page shows now to WCAG 2.2 AA. `npm run screenshots` draws it instead, in both
 * themes at three widths, and with large text.
 */
export async function look(page: Page, name: string): Promise<void> {
  const size = page.viewportSize()!;
  const drawing = test.info().project.name === 'screenshots';
  for (const colorScheme of SCHEMES) {
    await page.emulateMedia({ colorScheme });
    if (!drawing)
      await test.step(`${name}, ${colorScheme}`, () => expectAccessible(page, RULES[colorScheme]));
    for (const width of drawing ? WIDTHS : []) {
      await page.setViewportSize({ width, height: 844 });
      await photograph(page, `${name}-${colorScheme}-${width}`);
    }
  }
  await page.emulateMedia({ colorScheme: 'light' });
  if (!drawing) return expect(await bareTexts(page), `bare text on ${name}`).toEqual([]);
  await page.setViewportSize({ width: 390, height: 844 });
  await withLargeText(page, () => photograph(page, `${name}-large-390`));
  await page.setViewportSize(size);
}

/**
 * Looks at a screen while its requests (`api`, a glob) hang, once they have failed, and offline.
 * `open` leads to the screen, which must have nothing cached. It ends loaded.
 */
export async function lookAtTrouble(
  page: Page,
  name: string,
  api: string,
  open: () => Promise<unknown>,
): Promise<void> {
  let fail = (): void => undefined;
  const failing = new Promise<void>((resolve) => (fail = resolve));
  await page.route(api, async (route) => {
    await failing;
    await route.abort();
  });
  await open();
  await look(page, `${name}-loading`);
  fail();
  const retry = page.getByRole('button', { name: 'Try again' });
  await expect(retry.first()).toBeVisible();
  await look(page, `${name}-failed`);
  await page.context().setOffline(true);
  // A query that was being repeated just then has paused by itself, and has no button.
  await retry.evaluateAll(([button]: HTMLElement[]) => button?.click());
  await look(page, `${name}-offline`);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.context().setOffline(false);
  await expect(page.getByRole('progressbar', { name: 'Loading' }).or(retry)).toHaveCount(0);
}
