import { RelayRefusal } from '@/domain/sync/relayProtocol';
import { sealBlob } from '@/services/sync/blob';
import { deriveSyncKeys } from '@/services/sync/keys';
import { RelayUnreachable } from '@/services/sync/relayClient';
import { createDevice } from '../support/device';
import { muteWarnings } from '../support/quiet';
import { enter, killAndReopenAt, openLeeway, screen, tap, watchUntil } from '../support/user';

let relay;
let opened;

async function openSync(device = createDevice({ relay })) {
  opened = await openLeeway(device);
  await enter("What's one thing?", 'Laundry');
  await tap('Settings');
  await tap('Sync');
}

async function turnOn() {
  await openSync();
  await tap('Turn on sync');
  await tap('I have written them down');
}

const shownWords = () => screen.queryAllByText(/^\d+\. [a-z]+$/);

beforeEach(() => {
  muteWarnings();
  relay = {
    pull: jest.fn(async (_, cursor) => ({ records: [], cursor, hasMore: false })),
    push: jest.fn(async () => ({ cursor: 'first' })),
    offerCode: async () => ({ code: 'AB12CD', ticket: 'ticket' }),
    redeemCode: () => Promise.reject(new RelayRefusal('wrongCode')),
    visitMailbox: jest.fn(async () => ({ guestKey: null })),
  };
});

test('sync is off on a fresh install', async () => {
  await openSync();

  expect(screen.getByText('Sync is off')).toBeOnTheScreen();
});

test('a build with no relay says so', async () => {
  await openSync(createDevice());

  expect(screen.getByText(/has no relay/)).toBeOnTheScreen();
});

test('turning it on shows twelve words, which a stray Close does not take away', async () => {
  await openSync();
  await tap('Turn on sync');

  await tap('Close');

  expect(shownWords()).toHaveLength(12);
});

test('killed while the words show, sync is still off', async () => {
  const device = createDevice({ relay });
  await openSync(device);
  await tap('Turn on sync');

  await killAndReopenAt(device, Date.now(), '/sync');

  expect(screen.getByText('Sync is off')).toBeOnTheScreen();
});

test('after "Turn off", it says that turning on starts a separate sync', async () => {
  await turnOn();

  await tap('Turn off');
  await tap('Turn off sync');

  expect(screen.getByText(/starts a new, separate sync/)).toBeOnTheScreen();
});

const pageWith = (blob, hasMore) => ({ records: [{ id: 'id', blob }], cursor: 'next', hasMore });
const blobOfLaterFormat = () =>
  sealBlob(
    { key: deriveSyncKeys(opened.secretStore.secret).encryptionKey, label: 'id', format: 99 },
    new Uint8Array(),
    opened.services.randomBytes,
  );
const never = () => new Promise(() => {});

test.each([
  ['Up to date', () => {}],
  ['Waiting for the relay', () => relay.pull.mockRejectedValue(new RelayUnreachable('offline'))],
  [
    'Still receiving',
    () => relay.pull.mockResolvedValueOnce(pageWith('AQ==', true)).mockImplementation(never),
  ],
  [
    'Update Leeway',
    () => relay.pull.mockImplementationOnce(async () => pageWith(blobOfLaterFormat(), false)),
  ],
])('the sheet can say "%s"', async (label, arrange) => {
  arrange();

  await turnOn();

  expect(screen.getByLabelText(`Now: ${label}`)).toBeOnTheScreen();
});

test('"The relay could not be reached" goes once it has been', async () => {
  await turnOn();
  relay.offerCode = () => Promise.reject(new RelayUnreachable('offline'));
  await tap('Pair device');
  expect(screen.getByText(/could not be reached/)).toBeOnTheScreen();

  await tap('Sync now');

  expect(screen.queryByText(/could not be reached/)).toBeNull();
});

test('a double tap on "They match" does not cancel the pairing', async () => {
  await turnOn();
  relay.visitMailbox = async (_, mail) =>
    mail.sealedSecret ? never() : { guestKey: 'ab'.repeat(32) };
  await tap('Pair device');

  await tap('They match', { pageX: 100, pageY: 100, timestamp: 1000 });
  await tap('Cancel', { pageX: 100, pageY: 100, timestamp: 1200 });

  expect(screen.getByText('One moment')).toBeOnTheScreen();
});

test('the words are shown only once', async () => {
  await turnOn();

  await tap('Close');
  await tap('Sync');

  expect(screen.getByText('Sync is on')).toBeOnTheScreen();
  expect(shownWords()).toEqual([]);
});

test('it says when it last synced', async () => {
  await turnOn();

  expect(screen.getByLabelText('Last synced: 10:00')).toBeOnTheScreen();
});

test('with the relay away, it says how many changes wait', async () => {
  relay.pull.mockRejectedValue(new RelayUnreachable('Network request failed'));

  await turnOn();

  expect(screen.getByLabelText('Waiting to send: 1 change')).toBeOnTheScreen();
});

test('"Pair device" shows a code and how long it lasts', async () => {
  await turnOn();

  await tap('Pair device');

  expect(screen.getByText('AB1 2CD')).toBeOnTheScreen();
  expect(screen.getByText(/until 10:10/)).toBeOnTheScreen();
});

test('closing the sheet closes the pairing, and stops the wait', async () => {
  await turnOn();
  await tap('Pair device');

  await tap('Close');
  await watchUntil(Date.now() + 5000);

  expect(relay.visitMailbox.mock.calls).toEqual([
    ['ticket', {}],
    ['ticket', { close: true }],
  ]);
});

test('a wrong code gets a line that names the cause, and stays in its field', async () => {
  await openSync();
  await tap('Enter a code');

  await enter('Code', 'ab1 2ce');

  expect(screen.getByText(/No device is showing that code/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('ab1 2ce');
});

test('a mistyped word gets a line that names it', async () => {
  await openSync();
  await tap('Restore from words');

  await enter('Recovery words', 'apple tabel');

  expect(screen.getByText(/Word 2, “tabel”/)).toBeOnTheScreen();
});

test('it can be turned off', async () => {
  await turnOn();

  await tap('Turn off');
  await tap('Turn off sync');

  expect(screen.getByText('Sync is off')).toBeOnTheScreen();
});
