import { Circle, Path } from 'react-native-svg';
import { COLORS } from '@/components/theme';
import { at, nextDay } from '../support/time';
import {
  changeSetting,
  enter,
  killAndReopenAt,
  leaveUntil,
  openLeeway,
  screen,
  startFirstBlock,
  tap,
  type,
  watchUntil,
} from '../support/user';

/** A 25-minute block that was started at 10:00 and left alone until `instant`. */
async function returnAt(instant) {
  const device = await openLeeway();
  await startFirstBlock(25);
  await leaveUntil(device, instant);
  return device;
}

const drawnArcs = () =>
  screen
    .UNSAFE_getAllByType(Path)
    .map(({ props: { d, stroke, strokeWidth } }) => ({ d, stroke, strokeWidth }));

test('the ring gets shorter and keeps its colour up to the last second', async () => {
  const device = await returnAt(at('10:00:00'));
  const [, full] = drawnArcs();

  await leaveUntil(device, at('10:24:59'));

  const [, nearlyEmpty] = drawnArcs();
  expect(nearlyEmpty.d).not.toBe(full.d);
  expect([full.stroke, nearlyEmpty.stroke]).toEqual([COLORS.light.ring, COLORS.light.ring]);
});

describe('the ring of a 1-minute block', () => {
  beforeEach(async () => {
    await openLeeway();
    await startFirstBlock(1);
  });

  test('glides between one second and the next', async () => {
    const emptiedShare = () => {
      const { jestAnimatedProps, strokeDasharray } = screen.UNSAFE_getByType(Circle).props;
      return jestAnimatedProps.value.strokeDashoffset / strokeDasharray[0];
    };

    await watchUntil(at('10:00:01.500'));

    expect(emptiedShare() * 60).toBeCloseTo(1.5, 1);
  });

  test('is, after 90 s, the same track that it always had, beside "Over by 0:30"', async () => {
    const [track] = drawnArcs();

    await watchUntil(at('10:01:30'));

    expect(drawnArcs()).toEqual([track]);
    expect(screen.getByText('Over by 0:30')).toHaveStyle({ color: COLORS.light.text });
  });
});

test.each([
  ['25 min left', at('10:00:59')],
  ['15 min left', at('10:10:01')],
  ['1 min left', at('10:24:59')],
  ['Over by 0:30', at('10:25:30')],
  ['Over by 6 min', at('10:31:00')],
  ['Over by 25 h 5 min', nextDay('11:30:00')],
])('the line reads "%s"', async (line, instant) => {
  await returnAt(instant);

  expect(screen.getByText(line)).toBeOnTheScreen();
});

test('killed at 10:05 and opened at 10:40, the line reads "Over by 15 min"', async () => {
  await killAndReopenAt(await returnAt(at('10:05:00')), at('10:40:00'));

  expect(screen.getByText('Over by 15 min')).toBeOnTheScreen();
});

test('with seconds off, no digit counts seconds', async () => {
  await openLeeway();
  await changeSetting('Show seconds');
  await startFirstBlock(1);

  await watchUntil(at('10:01:30'));

  expect(screen.getByText('1 min')).toBeOnTheScreen();
  expect(screen.getByText('Over by under a minute')).toBeOnTheScreen();
});

test('a screen reader can ask the ring for the time', async () => {
  await returnAt(at('10:31:00'));

  expect(screen.getByRole('timer')).toHaveAccessibleName('31 minutes so far, 25 minutes planned');
});

describe('"Cue me in 5 min"', () => {
  test('appears as the plan passes, and not before', async () => {
    await returnAt(at('10:24:59'));
    expect(screen.queryByLabelText('Cue me in 5 min')).toBeNull();

    await watchUntil(at('10:25:00'));

    expect(screen.getByLabelText('Cue me in 5 min')).toBeOnTheScreen();
  });

  test('says when the next cue comes', async () => {
    await returnAt(at('10:31:00'));

    await tap('Cue me in 5 min');

    expect(screen.getByText('Next cue 10:36')).toBeOnTheScreen();
  });

  test('can be cancelled', async () => {
    const { cues } = await returnAt(at('10:31:00'));
    await tap('Cue me in 5 min');

    await tap('Cancel the next cue');

    expect(cues.pendingTimes()).toEqual([]);
  });
});

describe('while level 4 repeats', () => {
  let device;

  beforeEach(async () => {
    device = await openLeeway();
    await changeSetting(/Repeating chime/);
    await startFirstBlock(25);
    await leaveUntil(device, at('10:25:40'));
  });

  test.each([
    ['Running', []],
    ['Countdowns', ['Keep an eye on']],
    ['Now', ['Minimise']],
    ['Settings', ['Minimise', 'Settings']],
    ['a note', ['Minimise', 'Notes', 'New note']],
  ])('"Silence" on %s ends the repeats', async (_, way) => {
    for (const name of way) await tap(name);

    await tap('Silence');

    expect(device.cues.pendingTimes()).toEqual([]);
  });

  test('"Silence" the next morning leaves the question to be answered', async () => {
    await leaveUntil(device, nextDay('08:00:00'));

    await tap('Silence');

    expect(screen.getByText('Are you still working?')).toBeOnTheScreen();
  });
});

describe('after a Stop from habit the next morning, "I stopped earlier…"', () => {
  let device;

  beforeEach(async () => {
    device = await returnAt(nextDay('09:05:00'));
    await tap('Stop');
    await tap('I stopped earlier…');
  });

  test('shows the day and the length before it saves', async () => {
    await type('End time', '10:40');

    expect(screen.getByText('Yesterday 10:40 · worked 40 min')).toBeOnTheScreen();
  });

  test.each([
    ['while the Stop can be undone', '09:05:05'],
    ['after the block has ended', '09:06:00'],
  ])('puts the end right %s', async (_, time) => {
    await watchUntil(nextDay(time));

    await enter('End time', '10:40');
    await watchUntil(nextDay('09:07:00'));

    expect(device.storage.rows('blocks')).toMatchObject([{ state: 'ended', actualSec: 2400 }]);
    expect(screen.getByLabelText('Start')).toBeOnTheScreen();
  });
});

describe('a forgotten block', () => {
  test('asks "Are you still working?" an hour after the planned end', async () => {
    await returnAt(at('11:24:59'));
    expect(screen.queryByText('Are you still working?')).toBeNull();

    await watchUntil(at('11:25:00'));

    expect(screen.getByText('Are you still working?')).toBeOnTheScreen();
  });

  test('asks again an hour after the last answer', async () => {
    const device = await returnAt(at('12:00:00'));
    await tap('Yes, I am still working');

    await leaveUntil(device, at('12:59:59'));
    expect(screen.queryByText('Are you still working?')).toBeNull();
    await watchUntil(at('13:00:00'));
    expect(screen.getByText('Are you still working?')).toBeOnTheScreen();
  });

  test('is finished at 1500 s by "At the planned end"', async () => {
    const { storage } = await returnAt(nextDay('08:00:00'));

    await tap('No, I stopped…');
    await tap('At the planned end');
    await watchUntil(nextDay('08:00:10'));

    expect(storage.rows('blocks')).toMatchObject([{ ending: 'finished', actualSec: 1500 }]);
  });

  test('is recorded whole by a plain Stop', async () => {
    const { storage } = await returnAt(nextDay('08:00:00'));

    await tap('Stop');
    await watchUntil(nextDay('08:00:10'));

    expect(storage.rows('blocks')).toMatchObject([{ ending: 'overran', actualSec: 79200 }]);
  });

  test('takes a typed end through the undo bar', async () => {
    await returnAt(at('12:00:00'));
    await tap('No, I stopped…');

    await enter('End time', '10:40');

    expect(screen.getByText('Stopped after 40 min')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toBeOnTheScreen();
  });

  test.each([
    ['09:30', /before this block started/],
    ['12:30', /still to come/],
  ])('at 12:00 does not accept %s, and says why', async (time, why) => {
    const { storage } = await returnAt(at('12:00:00'));
    await tap('No, I stopped…');

    await enter('End time', time);

    expect(screen.getByText(why)).toBeOnTheScreen();
    expect(storage.rows('blocks')).toMatchObject([{ state: 'running' }]);
  });
});
