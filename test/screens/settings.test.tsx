import Constants from 'expo-constants';
import { COLORS } from '@/components/theme';
import { createDevice } from '../support/device';
import { at } from '../support/time';
import {
  changeSetting,
  leaveUntil,
  openLeeway,
  screen,
  startFirstBlock,
  tap,
  watchUntil,
} from '../support/user';

const CUES_OFF = /^Cues are off in system settings/;

function openWithPermission(status, promptAnswer = Promise.resolve('granted')) {
  const device = createDevice();
  Object.assign(device.cues, { status, promptAnswer });
  return openLeeway(device);
}

async function testMyCue() {
  await tap('Settings');
  await tap('Test my cue');
  await watchUntil(Date.now() + 5000);
}

test('the cue ceiling of a fresh install is 2', async () => {
  await openLeeway();

  await tap('Settings');

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('2 · Soft tone');
});

test('Settings gives the version', async () => {
  Constants.expoConfig.version = '3.2.1';
  await openLeeway();

  await tap('Settings');

  expect(screen.getByText('Leeway 3.2.1')).toBeOnTheScreen();
});

test('the ring-again gap sets what Running offers', async () => {
  const device = await openLeeway();
  await changeSetting('10 min');
  await startFirstBlock(25);
  await leaveUntil(device, at('10:31:00'));

  await tap('Cue me in 10 min');

  expect(device.cues.pendingTimes()).toEqual(['10:41:00']);
});

test('the dark theme reaches the screens and the system around them', async () => {
  const { display } = await openLeeway();

  await changeSetting('Dark');

  expect(screen.getByRole('heading', { name: 'Now' })).toHaveStyle({ color: COLORS.dark.text });
  expect(display.theme).toBe('dark');
});

describe('"Test my cue"', () => {
  test('plays one cue at the ceiling through the scheduler, then asks', async () => {
    const { cues } = await openLeeway();
    await changeSetting(/Clear chime/);

    await testMyCue();

    expect(cues.fireDue()).toMatchObject([{ level: 3, sound: 'clearChime' }]);
    expect(screen.getByText('Did it reach you?')).toBeOnTheScreen();
  });

  test('answered "No" leads to what to try next', async () => {
    await openLeeway();
    await testMyCue();

    await tap('No');

    expect(screen.getByText('Things to try')).toBeOnTheScreen();
  });

  test('answered "Yes" offers a test with time to lock the screen', async () => {
    const { cues } = await openLeeway();
    await testMyCue();
    await tap('Yes');

    await tap('Test again in 10 seconds');

    expect(cues.pendingTimes()).toEqual(['10:00:15']);
  });
});

describe('notification permission', () => {
  test('is asked for at the first Start, and not at launch', async () => {
    const { cues } = await openWithPermission('undetermined');
    expect(cues.promptsShown).toBe(0);

    await startFirstBlock();

    expect(cues.promptsShown).toBe(1);
  });

  test('does not hold up Start while its prompt is unanswered', async () => {
    await openWithPermission('undetermined', new Promise(() => {}));

    await startFirstBlock();
    await watchUntil(at('10:00:05'));

    expect(screen.getByText('0:05')).toBeOnTheScreen();
  });

  test('when refused in the self-test, offers Open Settings', async () => {
    const { cues } = await openWithPermission('undetermined', Promise.resolve('denied'));
    await testMyCue();

    await tap('Open Settings');

    expect(screen.getByText(CUES_OFF)).toBeOnTheScreen();
    expect(cues.settingsOpened).toBe(1);
  });

  test('counts as refused even where the system would let the app ask again', async () => {
    await openWithPermission('undetermined', Promise.resolve('undetermined'));

    await startFirstBlock();

    expect(screen.getByText(CUES_OFF)).toBeOnTheScreen();
  });

  test('once allowed in system settings, clears the notice by itself', async () => {
    const device = await openWithPermission('denied');
    await startFirstBlock();
    expect(screen.getByText(CUES_OFF)).toBeOnTheScreen();

    device.cues.status = 'granted';
    await leaveUntil(device, at('10:01:00'));

    expect(screen.queryByText(CUES_OFF)).toBeNull();
  });
});
