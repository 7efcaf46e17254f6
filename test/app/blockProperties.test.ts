import { elapsedSec } from '@/domain/block/blockTime';
import { holdsThroughout, liveBlock } from './randomDay';

const SOUNDS_UP_TO = {
  1: ['buzz'],
  2: ['buzz', 'softTone'],
  3: ['buzz', 'softTone', 'clearChime'],
  4: ['buzz', 'softTone', 'clearChime'],
};

/** The times of `cues` that are left when each of `others` has taken one away. */
function timesWithout(cues, others) {
  const times = cues.map((cue) => cue.at);
  for (const { at } of others) if (times.includes(at)) times.splice(times.indexOf(at), 1);
  return times;
}

test('there are never two live blocks', () =>
  holdsThroughout(({ blocks }) => {
    expect(blocks.filter((block) => block.state !== 'ended').length).toBeLessThanOrEqual(1);
  }));

test('every block that is no longer live has exactly one outcome', () =>
  holdsThroughout((phone) => {
    const outcomes = phone.blocks.filter((block) => block.ending !== null).map((block) => block.id);

    expect(outcomes).toEqual([...phone.everLive].filter((id) => id !== liveBlock(phone)?.id));
  }));

test('no time is ever negative', () =>
  holdsThroughout((phone) => {
    const stored = phone.blocks
      .filter((block) => block.state === 'ended')
      .flatMap((block) => [block.actualSec, block.endedAt - block.startedAt]);
    const shown = liveBlock(phone) ? elapsedSec(liveBlock(phone), Date.now()) : 0;

    expect(Math.min(shown, ...stored)).toBeGreaterThanOrEqual(0);
  }));

test('every cue that was asked for sounds', () =>
  holdsThroughout(({ sounded, expected }) => {
    expect(
      timesWithout(
        expected.filter((cue) => !cue.isOptional),
        sounded,
      ),
    ).toEqual([]);
  }));

test('no cue sounds twice, or without being asked for', () =>
  holdsThroughout(({ sounded, expected }) => {
    expect(timesWithout(sounded, expected)).toEqual([]);
  }));

test('no sound is ever above the ceiling', () =>
  holdsThroughout(({ app, cues }) => {
    const allowed = SOUNDS_UP_TO[app.settings.getState().cueCeiling];

    expect(cues.pending().filter((cue) => !allowed.includes(cue.sound))).toEqual([]);
  }));
