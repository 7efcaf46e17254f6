import { randomUUID } from 'node:crypto';
import { deviceWith } from '../support/archives';
import { idle, launch, launchWithBlock, passTo } from '../support/headless';
import { aSavedTimer, aTask } from '../support/samples';
import { at } from '../support/time';

const timer = { name: 'Pasta', lengthSec: 540, sound: 'softTone' };

const aWatchBlock = (title = 'On the wrist') => ({
  id: randomUUID(),
  task: { id: randomUUID(), title },
  plannedSec: 1500,
  countsFrom: Date.now(),
});

const liveOn = ({ app }) => app.block.getState().live;

async function deliver({ watch }, ...messages) {
  for (const message of messages) {
    watch.deliver(message);
    await idle();
  }
}

async function tapAt({ watch }, time, type, fields = { block: watch.snapshot.block }) {
  await passTo(at(time));
  return watch.tap(type, fields);
}

describe('the watch is told', () => {
  test('the current task, at two minutes until a length has been used', async () => {
    const { watch } = await launch(await deviceWith({ tasks: [aTask({ title: 'Laundry' })] }));

    expect(watch.snapshot).toMatchObject({ task: { title: 'Laundry' }, lengthSec: 120 });
  });

  test('the running block and the last length', async () => {
    const { watch } = await launchWithBlock();

    expect(watch.snapshot).toMatchObject({
      block: { countsFrom: at('10:00:00') },
      lengthSec: 1500,
    });
  });

  test('the saved timers', async () => {
    const { watch } = await launch(await deviceWith({ savedTimers: [aSavedTimer(timer)] }));

    expect(watch.snapshot.timers).toEqual([timer]);
  });

  test("when each of the phone's countdowns next rings", async () => {
    const { app, watch } = await launch();
    await app.countdowns.start(timer);
    await passTo(at('10:10:00'));

    await app.countdowns.ringAgain(watch.snapshot.countdowns[0].id);

    expect(watch.snapshot.countdowns).toMatchObject([
      { endsAt: at('10:09:00'), ringsAt: at('10:15:00') },
    ]);
  });
});

describe('Start', () => {
  test('made out of reach counts from its tap, and gets its cue', async () => {
    const phone = await launch();
    const start = phone.watch.tap('startBlock', { block: aWatchBlock() });

    await passTo(at('10:10:00'));
    await deliver(phone, start);

    expect(phone.cues.pendingTimes()).toEqual(['10:25:00']);
  });

  test('delivered late never displaces a live block', async () => {
    const phone = await launchWithBlock();

    await deliver(phone, phone.watch.tap('startBlock', { block: aWatchBlock() }));

    expect(phone.storage.rows('blocks')).toMatchObject([
      { taskTitle: 'Write the report', state: 'running' },
    ]);
  });

  test('delivered late does not cut short the time to undo a Stop on the phone', async () => {
    const phone = await launchWithBlock();
    const start = phone.watch.tap('startBlock', { block: aWatchBlock() });
    await passTo(at('10:10:00'));
    await phone.app.block.stop();

    await deliver(phone, start);

    expect(liveOn(phone)).toMatchObject({ taskTitle: 'Write the report', state: 'stopping' });
  });

  test.each([
    ['an empty title', ''],
    ['a title that is too long', 'a'.repeat(201)],
  ])('with %s starts nothing, and is confirmed so that it is not sent again', async (_, title) => {
    const phone = await launch();

    await deliver(phone, phone.watch.tap('startBlock', { block: aWatchBlock(title) }));

    expect(liveOn(phone)).toBeNull();
    expect(phone.watch.unconfirmed).toEqual([]);
  });
});

describe('Stop', () => {
  test('delivered at once leaves its ten seconds to undo', async () => {
    const phone = await launchWithBlock();

    await deliver(phone, await tapAt(phone, '10:10:00', 'stopBlock'));

    expect(liveOn(phone)).toMatchObject({ state: 'stopping', undoDeadline: at('10:10:10') });
  });

  test('delivered ten minutes late ends its block when it was tapped', async () => {
    const phone = await launchWithBlock();
    const stop = await tapAt(phone, '10:10:00', 'stopBlock');

    await passTo(at('10:20:00'));
    await deliver(phone, stop);

    expect(phone.storage.rows('blocks')).toMatchObject([{ state: 'ended', actualSec: 600 }]);
  });

  test('delivered late leaves a later block untouched', async () => {
    const phone = await launchWithBlock();
    const stop = await tapAt(phone, '10:10:00', 'stopBlock');
    await phone.app.block.stop();
    await passTo(at('10:20:00'));
    await phone.app.block.start(aTask({ title: 'Later' }), 5);

    await deliver(phone, stop);

    expect(liveOn(phone)).toMatchObject({ taskTitle: 'Later', state: 'running' });
  });

  test('that was tapped first wins over a later Stop on the phone', async () => {
    const phone = await launchWithBlock();
    const stop = await tapAt(phone, '10:10:00', 'stopBlock');
    await passTo(at('10:50:00'));
    await phone.app.block.stop();

    await deliver(phone, stop);

    expect(phone.storage.rows('blocks')).toMatchObject([{ actualSec: 600 }]);
  });

  test('after an Undo that met another live block still records all of the work', async () => {
    const phone = await launchWithBlock();
    const block = aWatchBlock();
    await tapAt(phone, '10:05:00', 'stopBlock', { block });
    await tapAt(phone, '10:05:03', 'undoStop', { block });

    await deliver(
      phone,
      await tapAt(phone, '10:45:00', 'stopBlock', {
        block: { ...block, countsFrom: at('10:00:03') },
      }),
    );

    expect(phone.storage.rows('blocks')[1].actualSec).toBe(2697);
  });

  test('records a whole block done out of reach, even beside a live one', async () => {
    const phone = await launch();
    const block = aWatchBlock();
    phone.watch.tap('startBlock', { block });
    const stop = await tapAt(phone, '10:10:00', 'stopBlock', { block });
    await passTo(at('11:00:00'));
    await phone.app.block.start(aTask(), 5);

    await deliver(phone, stop);

    expect(phone.storage.rows('blocks')).toMatchObject([
      { state: 'running' },
      { id: block.id, actualSec: 600 },
    ]);
  });
});

test.each([
  ['in order', [0, 1]],
  ['reordered', [1, 0]],
  ['repeated', [0, 1, 0, 1, 0]],
  ['with the first one lost', [1]],
])(
  'a Stop and its Undo, delivered late and %s, cost the block only the 8 s between them',
  async (_, order) => {
    const phone = await launchWithBlock();
    const messages = [
      await tapAt(phone, '10:10:00', 'stopBlock'),
      await tapAt(phone, '10:10:08', 'undoStop'),
    ];

    await passTo(at('10:20:00'));
    await deliver(phone, ...order.map((index) => messages[index]));

    expect(phone.cues.pendingTimes()).toEqual(['10:25:08']);
  },
);

test('two blocks done while the app was not running are both recorded at launch', async () => {
  const phone = await launch();
  phone.kill();
  for (const [start, stop] of [
    ['10:00:00', '10:05:00'],
    ['10:30:00', '10:40:00'],
  ]) {
    await passTo(at(start));
    const block = aWatchBlock();
    phone.watch.tap('startBlock', { block });
    phone.watch.deliver(await tapAt(phone, stop, 'stopBlock', { block }));
  }

  await phone.reopenAt(at('12:00:00'));

  expect(phone.storage.rows('blocks')).toMatchObject([{ actualSec: 300 }, { actualSec: 600 }]);
});

test('a Stop that arrives while the launch is storing its Start leaves no cue', async () => {
  const phone = await launch();
  phone.kill();
  const block = aWatchBlock();
  phone.watch.deliver(phone.watch.tap('startBlock', { block }));
  const stop = await tapAt(phone, '10:10:00', 'stopBlock', { block });
  jest.spyOn(phone.watch, 'publish').mockImplementationOnce(() => phone.watch.deliver(stop));

  await phone.reopenAt(at('10:20:00'));

  expect(phone.cues.pendingTimes()).toEqual([]);
});

test('cues that native code cancelled for a Stop are set anew when it comes with its Undo', async () => {
  const phone = await launchWithBlock({ regularCueMin: 30 });
  await tapAt(phone, '10:30:00', 'stopBlock');
  const both = await tapAt(phone, '10:30:08', 'undoStop');
  await Promise.all(phone.cues.pending().map(({ id }) => phone.cues.cancel(id)));

  await deliver(phone, both);

  expect(phone.cues.pendingTimes().slice(0, 2)).toEqual(['10:55:08', '11:25:08']);
});

test('the end cue has the id that the watch gives its own, so that only one is shown', async () => {
  const phone = await launch();
  const block = aWatchBlock();

  await deliver(phone, phone.watch.tap('startBlock', { block }));

  expect(phone.cues.pending()).toMatchObject([{ id: `${block.id}.end-1500` }]);
});

describe('a countdown started on the watch', () => {
  const countdownId = randomUUID();

  test('ends on the phone when it does on the watch', async () => {
    const phone = await launch();
    const start = phone.watch.tap('startCountdown', { countdownId, timer });

    await passTo(at('10:04:00'));
    await deliver(phone, start);

    expect(phone.cues.pendingTimes()).toEqual(['10:09:00']);
  });

  test('and dismissed there does not come back when its Start arrives last', async () => {
    const phone = await launch();
    const start = phone.watch.tap('startCountdown', { countdownId, timer });

    await deliver(phone, phone.watch.tap('dismissCountdown', { countdownId }), start);

    expect(phone.app.countdowns.getState().active).toEqual([]);
  });

  test('and dismissed on the phone does not come back when its Start is repeated', async () => {
    const phone = await launch();
    const start = phone.watch.tap('startCountdown', { countdownId, timer });
    await deliver(phone, start);
    await phone.app.countdowns.dismiss(countdownId);

    await deliver(phone, start);

    expect(phone.app.countdowns.getState().active).toEqual([]);
  });
});
