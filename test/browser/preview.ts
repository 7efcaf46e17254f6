import { execSync } from 'node:child_process';
import { chromium, type Browser, type BrowserContextOptions } from 'playwright-core';

export const PREVIEW_URL = process.env.PREVIEW_URL ?? 'http://localhost:8081';

const FIRST_BUNDLE_MS = 300_000;

export function launchChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ?? execSync('command -v chromium').toString().trim();
  return chromium.launch({ executablePath });
}

/** A fresh install in a browser profile of its own, with the errors that its page reports. */
export async function openPreview(browser: Browser, options: BrowserContextOptions = {}) {
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    ...options,
  });
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  await page.goto(PREVIEW_URL, { timeout: FIRST_BUNDLE_MS });

  const shown = { visible: true };
  return {
    page,
    errors,
    async tap(name: string | RegExp, role: 'button' | 'tab' | 'switch' | 'radio' = 'button') {
      // Or the app could take it for the second half of a double tap.
      await page.waitForTimeout(550);
      await page.getByRole(role, { name, exact: true }).click();
    },
    /** A button of the strip under the app. */
    control: (name: string) => page.getByRole('toolbar').getByText(name, { exact: true }).click(),
    field: (name: string) => page.getByRole('textbox', { name, exact: true }),
    see: (text: string | RegExp) =>
      page.getByText(text, { exact: true }).filter(shown).first().waitFor(),
  };
}
