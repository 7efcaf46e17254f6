// The app is launched by a link, which the router has to ask the system for, as on a phone.

import { Linking } from 'react-native';
import { blocksTable } from '@/data/blocks';
import { stopUrl } from '@/domain/block/blockLinks';
import { createDevice } from '../support/device';
import { aRunningBlock } from '../support/samples';
import { at } from '../support/time';
import { killAndReopenAt, openLeeway, screen, watchUntil } from '../support/user';

/** The newest link that the process has been handed, which expo-linking keeps. */
let newestLink = null;
Object.assign(jest.requireMock('expo-linking'), {
  getLinkingURL: () => newestLink,
  clearInitialURL: () => (newestLink = null),
});

const NO_GIVEN_LOCATION = null;
const block = aRunningBlock();

/** What React Native says that Android launched the app with, and how long it takes to say it. */
function answerInitialUrl(link, afterMs) {
  jest
    .spyOn(Linking, 'getInitialURL')
    .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, afterMs, link)));
}

async function launchBy(link) {
  const device = createDevice();
  await device.seed((sql) => blocksTable.save(sql, [block]));
  jest.setSystemTime(at('10:12:00'));
  newestLink = link;
  await openLeeway(device, NO_GIVEN_LOCATION);
  await watchUntil(at('10:12:01'));
  return device;
}

test('a launch by no link opens the live block', async () => {
  answerInitialUrl(null, 50);

  await launchBy(null);

  expect(screen).toHavePathname('/block');
});

test("a launch by a countdown's alarm opens the countdowns, and not the live block", async () => {
  answerInitialUrl('leeway://countdowns', 50);

  await launchBy('leeway://countdowns');

  expect(screen).toHavePathname('/countdowns');
});

test.each([
  ['has dropped the link', null, 50],
  ['answers after the router has given up', stopUrl(block), 400],
])("the lock screen's Stop works when React Native %s", async (_, link, afterMs) => {
  answerInitialUrl(link, afterMs);

  await launchBy(stopUrl(block));

  expect(screen.getByText('Stopped after 12 min')).toBeOnTheScreen();
});

test('a link is not followed again when the app is opened anew in the same process', async () => {
  answerInitialUrl(null, 50);
  const device = await launchBy('leeway://countdowns');

  await killAndReopenAt(device, at('10:20:00'), NO_GIVEN_LOCATION);
  await watchUntil(at('10:20:01'));

  expect(screen).toHavePathname('/block');
});
