import * as fc from 'fast-check';
import { elapsedSec, plannedEnd } from '@/domain/block/blockTime';
import { idle, launch, passTo } from '../support/headless';
import { aTask } from '../support/samples';
import { at } from '../support/time';

const seconds = fc.oneof(
  fc.integer({ min: 0, max: 12 }),
  fc.integer({ min: 50, max: 200 }),
  fc.integer({ min: 3000, max: 5000 }),
);
const none = fc.constant(null);
const live = (phone) => phone.app.block.getState().live;

/** Each thing that can happen, with the values that it can happen with. */
const EVENTS = {
  start: [
    fc.integer({ min: 1, max: 3 }),
    (phone, minutes) => phone.app.block.start(aTask(), minutes),
  ],
  stop: [none, (phone) => phone.app.block.stop()],
  undo: [none, (phone) => phone.app.block.undoStop()],
  keepGoing: [none, (phone) => phone.app.block.keepGoing()],
  cueAgain: [none, (phone) => phone.app.block.cueAgain()],
  stopAtPlannedEnd: [
    none,
    (phone) => live(phone) && phone.app.block.stopAt(plannedEnd(live(phone))),
  ],
  setCeiling: [
    fc.integer({ min: 1, max: 4 }),
    (phone, level) => phone.app.settings.change({ cueCeiling: level }),
  ],
  wait: [seconds, (_, sec) => passTo(Date.now() + sec * 1000)],
  kill: [seconds, (phone, sec) => phone.reopenAt(Date.now() + sec * 1000)],
  killDuringStop: [fc.nat(60), killDuringStop],
  setClockForward: [seconds, (phone, sec) => setClock(phone, sec)],
  setClockBack: [seconds, (phone, sec) => setClock(phone, -sec)],
};

async function killDuringStop(phone, asyncSteps) {
  void phone.app.block.stop();
  for (let step = 0; step < asyncSteps; step++) await Promise.resolve();
  await phone.reopenAt(Date.now());
}

function setClock(phone, bySec) {
  phone.cues.fireDue();
  phone.foreground.setVisible(false);
  jest.setSystemTime(Date.now() + bySec * 1000);
  phone.foreground.setVisible(true);
}

const event = fc.oneof(
  ...Object.entries(EVENTS).map(([name, [value]]) => fc.tuple(fc.constant(name), value)),
);

/** Plays random sequences of events, and runs `check` after every event of each. */
function holdsThroughout(check) {
  const property = fc.asyncProperty(
    fc.array(event, { minLength: 20, maxLength: 60 }),
    async (events) => {
      jest.setSystemTime(at('10:00:00'));
      const phone = await launch();
      const everLive = new Set();
      try {
        for (const [name, value] of events) {
          await EVENTS[name][1](phone, value);
          await idle();
          if (live(phone)) everLive.add(live(phone).id);
          check({ ...phone, blocks: phone.storage.rows('blocks'), everLive });
        }
      } finally {
        phone.kill();
        phone.storage.sqlite.close();
      }
    },
  );
  return fc.assert(property, { seed: 20270108, numRuns: 80 });
}

test('there are never two live blocks', () =>
  holdsThroughout(({ blocks }) => {
    expect(blocks.filter((block) => block.state !== 'ended').length).toBeLessThanOrEqual(1);
  }));

test('every block that is no longer live has exactly one outcome', () =>
  holdsThroughout((phone) => {
    const outcomes = phone.blocks.filter((block) => block.ending !== null).map((block) => block.id);

    expect(outcomes).toEqual([...phone.everLive].filter((id) => id !== live(phone)?.id));
  }));

test('no time is ever negative', () =>
  holdsThroughout((phone) => {
    const stored = phone.blocks
      .filter((block) => block.state === 'ended')
      .flatMap((block) => [block.actualSec, block.endedAt - block.startedAt]);
    const shown = live(phone) ? elapsedSec(live(phone), Date.now()) : 0;

    expect(Math.min(shown, ...stored)).toBeGreaterThanOrEqual(0);
  }));

test('no cue is ever above the ceiling', () =>
  holdsThroughout(({ app, cues }) => {
    expect(cues.pending().filter((cue) => cue.level > app.settings.getState().cueCeiling)).toEqual(
      [],
    );
  }));

test('no cue is left behind by a block that is not running', () =>
  holdsThroughout(({ blocks, cues }) => {
    const running = blocks.find((block) => block.state === 'running');

    expect(cues.pending().filter((cue) => !running || !cue.id.includes(running.id))).toEqual([]);
  }));
