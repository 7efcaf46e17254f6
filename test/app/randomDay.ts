// Plays random sequences of everything that can happen to a block.

import * as fc from 'fast-check';
import { plannedEnd } from '@/domain/block/blockTime';
import { idle, launch, passTo } from '../support/headless';
import { aTask } from '../support/samples';
import { at } from '../support/time';
import { AskedCues } from './askedCuesModel';

const seconds = fc.oneof(
  fc.integer({ min: 0, max: 12 }),
  fc.integer({ min: 50, max: 200 }),
  fc.integer({ min: 300, max: 900 }),
  fc.integer({ min: 3000, max: 9000 }),
);
const lengths = fc.constantFrom(1, 2, 3, 10);
const none = fc.constant(null);

export const liveBlock = (phone) => phone.app.block.getState().live;

/** Each thing that can happen, with the values that it can happen with. */
const EVENTS = {
  start: [lengths, ({ app }, minutes) => app.block.start(aTask(), minutes)],
  changeLength: [lengths, ({ app }, minutes) => app.block.changeLength(minutes)],
  goOn: [lengths, ({ app }, minutes) => app.block.goOn(minutes)],
  stop: [none, ({ app }) => app.block.stop()],
  undo: [none, ({ app }) => app.block.undoStop()],
  stopAtPlannedEnd: [
    none,
    (phone) =>
      liveBlock(phone) && phone.app.block.stopAt(liveBlock(phone).id, plannedEnd(liveBlock(phone))),
  ],
  stillWorking: [none, ({ app }) => app.block.confirmStillWorking()],
  cueAgain: [none, ({ app }) => app.cues.cueAgain()],
  cancelNextCue: [none, ({ app }) => app.block.cancelNextCue()],
  silence: [none, ({ app }) => app.cues.silence()],
  cueAt: [seconds, ({ app }, sec) => app.cues.setTimeCue(Date.now() + (sec + 1) * 1000)],
  cancelCueAt: [none, ({ app }) => app.cues.cancelTimeCue()],
  changeSettings: [
    fc.record({
      cueCeiling: fc.integer({ min: 1, max: 4 }),
      regularCueMin: fc.constantFrom(null, 10, 20, 30),
      earlyBuzz: fc.boolean(),
    }),
    ({ app }, changes) => app.settings.change(changes),
  ],
  wait: [seconds, (_, sec) => passTo(Date.now() + sec * 1000)],
  kill: [seconds, (phone, sec) => phone.reopenAt(Date.now() + sec * 1000)],
  killDuringStop: [fc.nat(12), killDuringStop],
  setClockForward: [seconds, (phone, sec) => setClock(phone, sec)],
  setClockBack: [seconds, (phone, sec) => setClock(phone, -sec)],
};

async function killDuringStop(phone, databaseCalls) {
  phone.storage.disconnectAfter(databaseCalls);
  void phone.app.block.stop();
  await idle();
  await phone.reopenAt(Date.now());
}

function setClock(phone, bySec) {
  phone.foreground.setVisible(false);
  jest.setSystemTime(Date.now() + bySec * 1000);
  phone.foreground.setVisible(true);
}

const eventOf = (name) => fc.tuple(fc.constant(name), EVENTS[name][0]);

// Chance alone would seldom bring an Undo within ten seconds of a Stop, or let much time pass.
const steps = fc.oneof(
  ...Object.keys(EVENTS).map((name) => fc.tuple(eventOf(name))),
  fc.tuple(eventOf('stop'), fc.tuple(fc.constant('wait'), fc.nat(11)), eventOf('undo')),
  { weight: 4, arbitrary: fc.tuple(eventOf('start'), eventOf('wait')) },
);

/** Runs `check` after every event. It also gets the cues that sounded in it, and those that should have. */
export function holdsThroughout(check) {
  const property = fc.asyncProperty(
    fc.array(steps, { minLength: 20, maxLength: 50 }),
    async (day) => {
      jest.setSystemTime(at('10:00:00'));
      const phone = await launch();
      const asked = new AskedCues();
      const everLive = new Set();
      try {
        for (const [name, value] of day.flat()) {
          const [before, from, soundedCount] = [
            liveBlock(phone),
            Date.now(),
            phone.cues.fireDue().length,
          ];
          await EVENTS[name][1](phone, value);
          await idle();

          const settings = phone.app.settings.getState();
          const sounded = phone.cues.fireDue().slice(soundedCount);
          const expected = asked.dueBetween(from, Date.now(), before, settings);
          asked.follow(name, value, { before, after: liveBlock(phone), settings });
          if (liveBlock(phone)) everLive.add(liveBlock(phone).id);
          check({ ...phone, blocks: phone.storage.rows('blocks'), everLive, sounded, expected });
        }
      } finally {
        phone.kill();
        phone.storage.sqlite.close();
      }
    },
  );
  return fc.assert(property, { seed: 20270108, numRuns: 60 });
}
