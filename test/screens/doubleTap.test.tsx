import { deviceWith } from '../support/archives';
import { aNote, aSavedTimer, aTask } from '../support/samples';
import { at } from '../support/time';
import {
  changeSetting,
  leaveUntil,
  openLeeway,
  screen,
  tap,
  type,
  watchUntil,
} from '../support/user';

let device;
let eventTimeMs = 0;

beforeEach(async () => {
  device = await openLeeway(
    await deviceWith({
      tasks: ['Laundry', 'Email', 'Dishes', 'Post'].map((title, createdAt) =>
        aTask({ title, createdAt }),
      ),
      savedTimers: [aSavedTimer({ name: 'Tea' }), aSavedTimer({ name: 'Eggs' })],
      notes: [aNote({ body: 'Shopping' })],
    }),
  );
  await type('Minutes', '25');
});

/** Two touches. The second lands on `second`, which the first has put under the finger. */
async function doubleTap(first, second = first, { gapMs = 150, apartPt = 3 } = {}) {
  eventTimeMs += 10_000;
  await tap(first, { pageX: 100, pageY: 100, timestamp: eventTimeMs });
  await tap(second, { pageX: 100 + apartPt, pageY: 100, timestamp: eventTimeMs + gapMs });
}

test.each([
  [40, 0, 'Email'],
  [400, 0, 'Email'],
  [500, 24, 'Email'],
  [501, 0, 'Dishes'],
  [40, 25, 'Dishes'],
])(
  'two taps on "Mark done", %i ms and %i pt apart, bring %s forward',
  async (gapMs, apartPt, task) => {
    await doubleTap('Mark done', 'Mark done', { gapMs, apartPt });

    expect(screen.getByText(task)).toBeOnTheScreen();
  },
);

test('a second tap that a busy app hears of late is still part of the first', async () => {
  eventTimeMs += 10_000;
  await tap('Mark done', { pageX: 100, pageY: 100, timestamp: eventTimeMs });

  await watchUntil(at('10:00:02'));
  await tap('Mark done', { pageX: 100, pageY: 100, timestamp: eventTimeMs + 200 });

  expect(screen.getByText('Email')).toBeOnTheScreen();
});

test('presses by a screen reader all count', async () => {
  await tap('Mark done');
  await tap('Mark done');

  expect(screen.getByText('Dishes')).toBeOnTheScreen();
});

describe('a double tap', () => {
  async function startTwoCountdowns() {
    await tap('Keep an eye on');
    await tap(/^Start Tea/);
    await tap(/^Start Eggs/);
  }

  test('on a saved timer starts one countdown', async () => {
    await tap('Keep an eye on');

    await doubleTap(/^Start Tea/);

    expect(device.cues.pending()).toHaveLength(1);
  });

  test("on a countdown's Cancel leaves the next to ring", async () => {
    await startTwoCountdowns();

    await doubleTap('Cancel Tea', 'Cancel Eggs');

    expect(device.cues.pending()).toMatchObject([{ message: { title: 'Eggs' } }]);
  });

  test('on "I\'ve got it" leaves the next card', async () => {
    await startTwoCountdowns();
    await leaveUntil(device, at('10:10:00'));

    await doubleTap("I've got it: Tea", "I've got it: Eggs");

    expect(screen.getByLabelText("I've got it: Eggs")).toBeOnTheScreen();
  });

  test("on the Countdowns sheet's Close does not mark the task done", async () => {
    await tap('Keep an eye on');

    await doubleTap('Close', 'Mark done');

    expect(screen.getByText('Laundry')).toBeOnTheScreen();
  });

  test('on "Cue me in 5 min" keeps the cue', async () => {
    await tap('Start');
    await leaveUntil(device, at('10:31:00'));

    await doubleTap('Cue me in 5 min', 'Cancel the next cue');

    expect(device.cues.pendingTimes()).toEqual(['10:36:00']);
  });

  test('on the pill, an hour over, leaves the question unanswered', async () => {
    await tap('Start');
    await tap('Minimise');
    await tap('History');
    await leaveUntil(device, at('11:30:00'));

    await doubleTap(/^Back to Laundry/, 'Yes, I am still working');

    expect(screen.getByText('Are you still working?')).toBeOnTheScreen();
  });

  test('on Start does not skip the Runway', async () => {
    await changeSetting('Runway');

    await doubleTap('Start', 'Ready');

    expect(device.storage.rows('blocks')).toMatchObject([{ state: 'runway' }]);
  });

  test('on "Not now" does not open the tab that comes under it', async () => {
    await changeSetting('Runway');
    await tap('Start');

    await doubleTap('Not now', 'History');

    expect(screen.getByRole('heading', { name: 'Now' })).toBeOnTheScreen();
  });

  test('on "Delete note" can be undone', async () => {
    await tap('Notes');
    await tap('Shopping');
    await doubleTap('Delete note', 'Undo');

    await tap('Undo');

    expect(screen.getByLabelText('Shopping')).toBeOnTheScreen();
  });
});
