import assert from 'node:assert/strict';
import { test } from 'node:test';
import { launchChromium, openPreview } from './preview';

test('a new user runs a block past its end, and finds it in History after a reload', async (t) => {
  const browser = await launchChromium();
  t.after(() => browser.close());
  const { page, errors, tap, control, field, see } = await openPreview(browser);

  await field("What's one thing?").fill('Write the report');
  await page.keyboard.press('Enter');
  await field('Minutes').fill('4');
  await tap('Start');
  await see('4 min left');
  await control('+10 min');
  await see('Over by 6 min');
  await tap('Stop');
  await tap('Undo');
  await tap('Stop');
  await see('Stopped after 10 min');
  await control('+10 s');
  await tap('History', 'tab');
  await page.reload();

  await see('Planned 4 min · worked 10 min');
  await see('Ran over');
  assert.deepEqual(errors, []);
});
