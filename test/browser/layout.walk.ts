import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import type { Browser, Locator } from 'playwright-core';
import { launchChromium, openPreview } from './preview';

const STRIP_HEIGHT = 32;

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

/** Whether all of it is on screen, with no scrolling. */
function isInSight(part: Locator) {
  return part.evaluate(
    (element) =>
      new Promise((resolve) => {
        new IntersectionObserver(([entry]) =>
          resolve(entry.intersectionRatio > 0.99 && element.scrollWidth <= element.clientWidth),
        ).observe(element);
      }),
  );
}

for (const [width, height] of [
  [320, 568],
  [375, 667],
  [844, 390],
]) {
  test(`at ${width}×${height} with 200% text, the digits, the line, the question and Stop are in sight`, async () => {
    const preview = await openPreview(browser, {
      viewport: { width, height: height + STRIP_HEIGHT },
    });
    const { page, control } = preview;
    await control('200% text');
    await page.getByText('100% text').waitFor();
    await startBlock(preview);

    for (let hours = 0; hours < 26; hours++) await control('+1 h');

    for (const text of [
      /^26:00:\d\d$/,
      /^Over by 25 h 35 min$/,
      /^Are you still/,
      /^No, I stopped/,
      /^Stop$/,
    ])
      assert.ok(await isInSight(page.getByText(text)), String(text));
  });
}

test('on a phone on its side, the length, its chips and Start are in sight', async () => {
  const { page, field } = await openPreview(browser, {
    viewport: { width: 844, height: 390 + STRIP_HEIGHT },
  });

  await field("What's one thing?").fill('Write the report');
  await page.keyboard.press('Enter');

  for (const text of [/^Type or choose$/, /^45$/, /^Start$/])
    assert.ok(await isInSight(page.getByText(text)), String(text));
});

test('a double click marks one task done, and its undo bar lies above Start', async () => {
  const { page, tap, field, see } = await openPreview(browser);
  await field("What's one thing?").fill('Laundry');
  await tap('Add task');
  await tap('Tasks');
  await field('New task').fill('Email');
  await tap('Add task');
  await tap('Close');
  await page.waitForTimeout(550);

  await page.getByRole('button', { name: 'Mark done' }).dblclick({ delay: 100 });

  await see('Done: Laundry');
  const undo = page.getByRole('button', { name: 'Undo' });
  await undo.hover();
  const [bar, start] = [
    await undo.boundingBox(),
    await page.getByRole('button', { name: 'Start' }).boundingBox(),
  ];
  assert.ok(bar.y + bar.height <= start.y);
});

test('the ring does not move when prompts come and go', async () => {
  const preview = await openPreview(browser);
  await startBlock(preview);
  const ring = () => preview.page.getByRole('timer').boundingBox();
  const atStart = await ring();

  await preview.control('+1 h');
  await preview.control('+1 h');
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

  await page.mouse.move(x + width + 66, y + 22);
  await page.mouse.down();
  for (let distance = 0; distance <= 120; distance += 5) {
    await page.mouse.move(x + width + 66, y + 22 - distance);
    await page.waitForTimeout(30);
  }
  await page.mouse.up();

  await assert.doesNotReject(page.getByRole('button', { name: 'Put in front: Laundry' }).waitFor());
});
