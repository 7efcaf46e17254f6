import { idle, launchWithBlock, passTo } from '../support/headless';
import { at } from '../support/time';

test('turning "Show seconds" off puts the start and the planned end on the lock screen', async () => {
  const { app, lockScreen } = await launchWithBlock();

  await app.settings.change({ showSeconds: false });
  await idle();

  expect(lockScreen.shown).toMatchObject({
    showSeconds: false,
    caption: 'Started 10:00 · planned until 10:25',
  });
});

test('after Stop and Undo while over, the lock screen is told that the block is over', async () => {
  const { app, lockScreen } = await launchWithBlock();
  await passTo(at('10:31:00'));
  await app.block.stop();
  await passTo(at('10:31:08'));

  await app.block.undoStop();
  await idle();

  expect(lockScreen.shown.isOver).toBe(true);
});
