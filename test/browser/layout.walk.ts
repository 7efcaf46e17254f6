import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import type { Browser, Locator } from 'playwright-core';
import { launchChromium, openPreview } from './preview';

let browser: Browser;

before(async () => void (browser = await launchChromium()));
after(() => browser.close());

async function startBlock({ page, tap, field }) {
  await field("What's one thing?").fill('Write the report');
  await page.keyboard.press('Enter');
  await field('Minutes').fill('25');
  await tap('Start');
  await page.getByRole('timer').waitFor();
}

/** Scrolls to it, and says whether all of it is then on screen. */
function isWhole(part: Locator) {
  return part.evaluate((element) => {
    element.scrollIntoView({ block: 'center' });
    return new Promise((resolve) => {
      new IntersectionObserver(([entry]) =>
        resolve(entry.intersectionRatio > 0.99 && element.scrollWidth <= element.clientWidth),
      ).observe(element);
    });
  });
}

test('at 200% text on a 320 pt screen, the digits, the over line and Stop are whole and reachable', async () => {
  const preview = await openPreview(browser, { viewport: { width: 320, height: 600 } });
  const { page, tap } = preview;
  await tap('200% text');
  await page.getByText('100% text').waitFor();
  await startBlock(preview);

  for (let hours = 0; hours < 26; hours++) await tap('+1 h');

  for (const text of [/^26:00:\d\d$/, /^Over by 25 h 35 min$/, /^Stop$/])
    assert.ok(await isWhole(page.getByText(text)), String(text));
});

test('the ring does not move when prompts come and go', async () => {
  const preview = await openPreview(browser);
  await startBlock(preview);
  const ring = () => preview.page.getByRole('timer').boundingBox();
  const atStart = await ring();

  await preview.tap('+1 h');
  await preview.tap('+1 h');
  await preview.see('Are you still working?');

  assert.deepEqual(await ring(), atStart);
});

test('a task dragged to the top becomes the current one', async () => {
  const { page, tap, field } = await openPreview(browser);
  await field("What's one thing?").fill('Laundry');
  await tap('Add task');
  await tap('Tasks');
  await field('New task').fill('Email');
  await tap('Add task');
  const row = page.getByRole('button', { name: 'Edit Email' });
  await row.hover();
  const { x, y, width } = await row.boundingBox();

  await page.mouse.move(x + width + 22, y + 22);
  await page.mouse.down();
  for (let distance = 0; distance <= 120; distance += 5) {
    await page.mouse.move(x + width + 22, y + 22 - distance);
    await page.waitForTimeout(30);
  }
  await page.mouse.up();

  await assert.doesNotReject(page.getByRole('button', { name: 'Put in front: Laundry' }).waitFor());
});
