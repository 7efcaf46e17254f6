import { setTimeout as sleep } from 'node:timers/promises';
import { parseRecoveryWords, toRecoveryWords } from '@/domain/sync/recoveryWords';
import { archiveOf, generatedArchive } from '../support/archives';
import { aTask } from '../support/samples';
import { createNetwork, eventually, offline, syncInTurn, tampering } from './network';

let network;

beforeEach(async () => void (network = await createNetwork()));

const stepOf = (phone) => phone.app.join.getState().step;
const reach = (phone, name) => eventually(() => stepOf(phone).name === name && stepOf(phone));

async function showCode(host) {
  await host.turnOn();
  void host.app.join.offerCode();
  return (await reach(host, 'showingCode')).code;
}

async function introduce(host, guest) {
  void guest.app.join.enterCode(await showCode(host));
  return Promise.all([reach(host, 'comparing'), reach(guest, 'comparing')]);
}

async function pair(host, guest) {
  for (const comparing of await introduce(host, guest)) comparing.confirm();
  return reach(guest, 'joined');
}

const twoPhones = async (first?, second?) => [
  await network.addPhone(first),
  await network.addPhone(second),
];

describe('a fresh install', () => {
  test('has sync off, and makes no request at all', async () => {
    const phone = await network.addPhone();
    phone.send = jest.fn();

    await phone.app.tasks.add('Laundry');
    phone.foreground.setVisible(true);
    await phone.sync();

    expect(phone.app.sync.getState().membership).toBeNull();
    expect(phone.send).not.toHaveBeenCalled();
  });

  test('is not put in a sync by a key that an earlier install left', async () => {
    const phone = await network.addPhone();
    phone.secretStore.secret = new Uint8Array(16);

    await phone.restart();

    expect(phone.app.sync.getState().membership).toBeNull();
  });

  test('can turn sync on while offline', async () => {
    const phone = await network.addPhone();
    phone.send = offline;

    await phone.turnOn();
    await phone.sync();

    expect(phone.app.sync.getState().membership).not.toBeNull();
  });
});

describe('pairing by code', () => {
  test('makes a task added on one device appear on the other', async () => {
    const [a, b] = await twoPhones();
    await pair(a, b);

    await a.app.tasks.add('Laundry');
    await eventually(() => a.storage.rows('outbox').length === 0);
    b.foreground.setVisible(true);

    expect(await eventually(() => b.titles()[0])).toBe('Laundry');
  });

  test('leaves two devices that both had data with everything', async () => {
    const [a, b] = await twoPhones(generatedArchive(300), generatedArchive(30));

    await pair(a, b);
    await syncInTurn(a, b, a);

    expect(archiveOf(a).blocks).toHaveLength(330);
    expect(archiveOf(a)).toEqual(archiveOf(b));
  });

  test('tells a device that had words of its own that they no longer apply', async () => {
    const [a, b] = await twoPhones();
    await b.turnOn();

    expect((await pair(a, b)).hadOtherWords).toBe(true);
  });

  test('sends no secret before "They match" on the device that has it', async () => {
    const [a, b] = await twoPhones();
    a.send = jest.fn(fetch);

    const [, guest] = await introduce(a, b);
    guest.confirm();
    await reach(b, 'waiting');

    expect(JSON.stringify(a.send.mock.calls)).not.toContain('sealedSecret');
  });

  test('takes no secret before "They match" on the device that joins', async () => {
    const [a, b] = await twoPhones();
    const [host] = await introduce(a, b);
    b.send = jest.fn(fetch);

    host.confirm();
    await reach(a, 'shared');
    await sleep(1500);

    expect(b.send).not.toHaveBeenCalled();
    expect(b.secretStore.secret).toBeNull();
  });

  test('tells the joining device that the host has refused', async () => {
    const [a, b] = await twoPhones();
    const [, guest] = await introduce(a, b);
    guest.confirm();

    a.app.join.reset();

    expect((await reach(b, 'idle')).message).toMatch(/cancelled on the other device/);
  });

  test('lets the joining device finish after the host has shared and left', async () => {
    const [a, b] = await twoPhones();
    const [host, guest] = await introduce(a, b);
    host.confirm();
    await reach(a, 'shared');

    a.app.join.reset();
    await a.sync();
    guest.confirm();

    expect((await reach(b, 'joined')).hadOtherWords).toBe(false);
  });

  test("stops when the relay swaps the host's public key", async () => {
    const [a, b] = await twoPhones();
    b.send = tampering((reply) => ({ ...reply, hostKey: reply.hostKey && 'ab'.repeat(32) }));

    await b.app.join.enterCode(await showCode(a));

    expect(stepOf(b).message).toMatch(/could not be verified/);
  });

  test("shows different digits when the relay swaps the guest's public key", async () => {
    const [a, b] = await twoPhones();
    a.send = tampering((reply) => ({ ...reply, guestKey: reply.guestKey && 'ab'.repeat(32) }));

    const [host, guest] = await introduce(a, b);

    expect(host.digits).not.toBe(guest.digits);
  });

  test('names an expired code as the cause', async () => {
    const [a, b] = await twoPhones();
    const code = await showCode(a);
    network.context.now = () => Date.now() + 10 * 60_000;

    await b.app.join.enterCode(code);

    expect(stepOf(b).message).toMatch(/has expired/);
  });

  test('names a used code as the cause', async () => {
    const [a, b] = await twoPhones();
    const code = await showCode(a);
    await a.services.relay.redeemCode(code, 'ab'.repeat(32));

    await b.app.join.enterCode(code);

    expect(stepOf(b).message).toMatch(/used already/);
  });

  test('names the lock as the cause after five wrong codes', async () => {
    const phone = await network.addPhone();

    for (let tries = 0; tries < 5; tries++) await phone.app.join.enterCode('UUUUUU');

    expect(stepOf(phone).message).toMatch(/Wait five minutes/);
  });
});

describe('restoring from words', () => {
  test('brings the archive to a new device', async () => {
    const [lost, fresh] = await twoPhones({ tasks: [aTask({ title: 'Laundry' })] });
    await lost.turnOn();
    const words = toRecoveryWords(lost.secretStore.secret);
    await lost.sync();

    await fresh.app.join.restore(parseRecoveryWords(words.join(' ')).value);
    await fresh.sync();

    expect(fresh.titles()).toEqual(['Laundry']);
  });

  test('that belong to no sync says so, and does not look like an empty archive', async () => {
    const phone = await network.addPhone();

    await phone.app.join.restore(phone.services.randomBytes(16));

    expect(stepOf(phone).message).toMatch(/No sync has these words/);
    expect(phone.app.sync.getState().membership).toBeNull();
  });
});

test('a database restored to a phone without its key has sync off', async () => {
  const [phone] = await network.addPair();
  phone.secretStore.secret = null;

  await phone.restart();
  await phone.sync();

  expect(phone.app.sync.getState()).toMatchObject({ membership: null, hasLostKey: true });
});

test('turning sync off forgets the key and keeps everything else', async () => {
  const [phone] = await network.addPair(generatedArchive(30));
  const before = archiveOf(phone);

  await phone.app.sync.turnOff();

  expect(phone.secretStore.secret).toBeNull();
  expect(archiveOf(phone)).toEqual(before);
});
