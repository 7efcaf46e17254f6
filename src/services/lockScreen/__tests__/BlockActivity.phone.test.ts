import * as views from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { runInNewContext } from 'node:vm';
import { aRunningBlock } from '@test/support/samples';
import { at, nextDay } from '@test/support/time';
import { toLockScreenBlock } from '@/domain/block/lockScreenBlock';
import { BlockActivity } from '../BlockActivity';

const running = aRunningBlock();

/** Runs the layout as the widget extension does: from its source text, with only the views in scope. */
function draw({ time = '10:00:00', showSeconds = true, isStale = false } = {}) {
  const block = toLockScreenBlock(running, { showSeconds, hourCycle: 24 }, at(time));
  const element = (view, props) => ({ view, ...props });
  const viewNames = Object.fromEntries(Object.keys(views).map((name) => [name, name]));
  const scope = { ...viewNames, ...modifiers, _jsx: element, _jsxs: element };
  return runInNewContext(`(${BlockActivity})`, scope)(block, { isStale });
}

function findAll(view, ...parts) {
  return parts.flatMap((part) => [
    ...(part.view === view ? [part] : []),
    ...findAll(view, ...[part.children ?? []].flat()),
  ]);
}

const wordsIn = (part) => findAll('Text', part).flatMap((text) => text.children ?? []);

test('the ring has the same colour and shape after the planned end', () => {
  const look = (isStale) =>
    findAll('ProgressView', ...Object.values(draw({ isStale }))).map((ring) => ring.modifiers);

  expect(look(true)).toHaveLength(5);
  expect(look(true)).toEqual(look(false));
});

test('the digits count on far beyond the plan', () => {
  const digits = findAll('Text', draw().banner).find((text) => text.timerInterval);

  expect(digits.timerInterval.upper.getTime()).toBeGreaterThan(nextDay('23:00:00'));
});

test('Stop is a link, which a dead app cannot lose', () => {
  expect(findAll('Link', draw().banner)).toMatchObject([
    { destination: `leeway://block?stop=${running.id}.0` },
  ]);
});

test.each([
  ['has gone stale', { isStale: true }],
  ['was started after the planned end', { time: '10:31:00' }],
])('an activity that %s says that the block is running over', (_, state) => {
  expect(wordsIn(draw(state).banner)).toContain('25 min planned · running over');
});

test('with "Show seconds" off, no part of the activity has ticking digits', () => {
  const texts = findAll('Text', ...Object.values(draw({ showSeconds: false })));

  expect(texts.filter((text) => text.timerInterval)).toEqual([]);
});

test('with "Show seconds" off, the island gives the planned end', () => {
  expect(wordsIn(draw({ showSeconds: false }).compactTrailing)).toEqual(['to 10:25']);
});

test("the watch's layout has no words but the task", () => {
  expect(wordsIn(draw().bannerSmall)).toEqual(['Write the report']);
});
