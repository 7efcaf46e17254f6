import * as views from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { runInNewContext } from 'node:vm';
import { aRunningBlock } from '@test/support/samples';
import { at, nextDay } from '@test/support/time';
import { toLockScreenBlock } from '@/domain/block/lockScreenBlock';
import { BlockActivity } from '../BlockActivity';

const block = toLockScreenBlock(aRunningBlock(), at('10:00:00'));

/** Runs the layout as the widget extension does: from its source text, with only the views in scope. */
function draw(environment) {
  const drawn = [];
  const element = (view, props) => drawn.push({ view, ...props });
  const viewNames = Object.fromEntries(Object.keys(views).map((name) => [name, name]));
  const scope = { ...viewNames, ...modifiers, _jsx: element, _jsxs: element };
  runInNewContext(`(${BlockActivity})`, scope)(block, environment);
  return (view) => drawn.filter((part) => part.view === view);
}

test('the ring has the same colour and shape after the planned end', () => {
  const look = (isStale) => draw({ isStale })('ProgressView').map((ring) => ring.modifiers);

  expect(look(true)).toHaveLength(3);
  expect(look(true)).toEqual(look(false));
});

test('the digits count on far beyond the plan', () => {
  const digits = draw({})('Text').find((text) => text.timerInterval);

  expect(digits.timerInterval.upper.getTime()).toBeGreaterThan(nextDay('23:00:00'));
});

test('Stop is a link, which a dead app cannot lose', () => {
  expect(draw({})('Link')).toMatchObject([{ destination: block.stopUrl }]);
});
