import { fireEvent } from '@testing-library/react-native';
import { SectionList } from 'react-native';
import { deviceWith } from '../support/archives';
import { anEndedBlock } from '../support/samples';
import { at, nextDay } from '../support/time';
import {
  enter,
  actAndSettle,
  openLeeway,
  screen,
  startFirstBlock,
  tap,
  type,
  watchUntil,
} from '../support/user';

/** Opens History at 09:00 on the day after the sample blocks. */
async function openHistory(blocks) {
  jest.setSystemTime(nextDay('09:00:00'));
  await openLeeway(await deviceWith({ blocks }));
  await tap('History');
}

const manyBlocks = (count) => Array.from({ length: count }, () => anEndedBlock());

test('an empty History says "Nothing here yet."', async () => {
  await openHistory([]);

  expect(screen.getByText('Nothing here yet.')).toBeOnTheScreen();
});

test('a block that ends appears in a History that was opened before', async () => {
  await openHistory([]);
  await tap('Now');
  await startFirstBlock(25);
  await tap('Stop');
  await watchUntil(nextDay('09:00:10'));

  await tap('History');

  expect(screen.getByText('Planned 25 min · worked under a minute')).toBeOnTheScreen();
});

test('a block from 23:50 to 00:20 is one row of 30 min, on the first day', async () => {
  await openHistory([anEndedBlock({ startedAt: at('23:50:00'), workedSec: 1800 })]);

  expect(screen.getByLabelText(/^Open /)).toHaveAccessibleName('Open Yesterday');
  expect(screen.getByText('Planned 25 min · worked 30 min')).toBeOnTheScreen();
});

test('every ending is shown in the same style', async () => {
  const lengths = [
    { plannedSec: 120 },
    { workedSec: 1500 },
    { workedSec: 3000 },
    { workedSec: 60 },
  ];
  await openHistory(lengths.map(anEndedBlock));

  const [first, ...others] = ['Two-minute door', 'Finished', 'Ran over', 'Stopped'].map(
    (label) => screen.getByText(label).props.style,
  );

  expect(others).toEqual([first, first, first]);
});

test('endings are counted only inside an opened day', async () => {
  await openHistory([...manyBlocks(2), anEndedBlock({ workedSec: 3000 })]);
  expect(screen.queryByLabelText('Finished: 2')).toBeNull();

  await tap('Open Yesterday');

  expect(screen.getByLabelText('Finished: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ran over: 1')).toBeOnTheScreen();
});

test('a day that is longer than a page is counted whole', async () => {
  await openHistory(manyBlocks(70));

  await tap('Open Yesterday');

  expect(screen.getByLabelText('Finished: 70')).toBeOnTheScreen();
});

test('History is read a page at a time, as the list nears its end', async () => {
  await openHistory(manyBlocks(70));
  const list = () => screen.UNSAFE_getByType(SectionList);
  expect(list().props.sections[0].data).toHaveLength(30);

  await actAndSettle(() => fireEvent(list(), 'endReached'));

  expect(list().props.sections[0].data).toHaveLength(60);
});

describe('a block that was left running overnight', () => {
  beforeEach(async () => {
    await openHistory([anEndedBlock({ workedSec: 79200 })]);
    await tap(/Ran over$/);
  });

  test('can be given its real end', async () => {
    await tap('Change end time');
    await enter('End time', '10:25');
    await tap('Close');

    expect(screen.getByLabelText(/worked 25 minutes\. Finished$/)).toBeOnTheScreen();
  });

  test('gets its old end back on Undo', async () => {
    await tap('Change end time');
    await tap('At the planned end');

    await tap('Undo');

    expect(screen.getByLabelText('Worked: 22 hours')).toBeOnTheScreen();
  });

  test('keeps its end when the form is cancelled', async () => {
    await tap('Change end time');
    await type('End time', '10:25');

    await tap('Cancel');

    expect(screen.queryByLabelText('End time')).toBeNull();
    expect(screen.getByLabelText('Worked: 22 hours')).toBeOnTheScreen();
  });

  test('says what its ending means', () => {
    expect(screen.getByText(/more than a minute past the planned end/)).toBeOnTheScreen();
  });

  test('can be removed', async () => {
    await tap('Remove');

    expect(screen.getByText('Nothing here yet.')).toBeOnTheScreen();
  });

  test('comes back when its removal is undone', async () => {
    await tap('Remove');
    await tap('Undo');

    expect(screen.getByText('Planned 25 min · worked 22 h')).toBeOnTheScreen();
  });
});

test("an end after the next block's start is refused, naming that start", async () => {
  await openHistory([anEndedBlock({ workedSec: 60 }), anEndedBlock({ startedAt: at('10:30:00') })]);
  await tap(/Stopped$/);
  await tap('Change end time');

  await enter('End time', '11:00');

  expect(screen.getByText(/after your next block started, at 10:30/)).toBeOnTheScreen();
});
