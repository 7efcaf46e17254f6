// What must hold on every screen, checked on each in turn.

import { isHiddenFromAccessibility } from '@testing-library/react-native';
import { deviceWith } from '../support/archives';
import { createDevice } from '../support/device';
import { anEndedBlock, aNote, aSavedTimer, aTask } from '../support/samples';
import { at } from '../support/time';
import { leaveUntil, openLeeway, screen, tap, type } from '../support/user';

const SYNC_ON = ['Settings', 'Sync', 'Turn on sync', 'I have written them down'];

/** The way to each screen: a name is a tap, and a number is so many minutes away from the app. */
const SCREENS = {
  Launchpad: [],
  'an empty Launchpad': ['Mark done', 1, 'Mark done'],
  Tasks: ['Tasks'],
  'the task editor': ['Tasks', 'Edit Email'],
  Runway: ['Settings', 'Runway', 'Now', 'Start'],
  Running: ['Start'],
  'Running, over': ['Start', 30, 'Cue me in 5 min'],
  'Running, past the door': ['Two minutes', 'Start', 3],
  'Cues and length': ['Start', 'Cues and length', 'Set cue', 'Change length'],
  'Running, forgotten': ['Start', 120],
  'Running, stopping': ['Start', 'Stop'],
  'Running, minimised': ['Start', 'Minimise'],
  'I stopped at': ['Start', 120, 'No, I stopped…', 'Use this time'],
  Countdowns: ['Keep an eye on', /^Start Pasta/, 10, /^Start Pasta/],
  'a new countdown': ['Keep an eye on', 'New', 'Start countdown'],
  History: ['History'],
  'a day': ['History', 'Open Today'],
  'a block in History': ['History', /Finished$/],
  Notes: ['Notes'],
  'the note editor': ['Notes', 'https://example.org'],
  Settings: ['Settings', 'Test my cue', 1, 'No'],
  'an export': ['Settings', 'Export and import', 'Export to a folder'],
  'Sync, off': ['Settings', 'Sync'],
  'Sync, on': SYNC_ON,
  'a pairing code': [...SYNC_ON, 'Pair device'],
  'entering a code': ['Settings', 'Sync', 'Enter a code', 'Pair'],
  'entering words': ['Settings', 'Sync', 'Restore from words', 'Restore'],
  Help: ['Settings', 'Help'],
  Privacy: ['Settings', 'Privacy'],
};

async function goTo(steps) {
  const never = () => new Promise(() => {});
  const relay = { pull: never, visitMailbox: never, offerCode: async () => ({ code: 'AB12CD' }) };
  const archive = {
    tasks: [aTask({ title: 'Laundry', createdAt: 1 }), aTask({ title: 'Email', createdAt: 2 })],
    blocks: [anEndedBlock({ startedAt: at('08:00:00') })],
    savedTimers: [aSavedTimer()],
    notes: [aNote({ body: 'https://example.org' })],
  };
  const device = await openLeeway(await deviceWith(archive, createDevice({ relay })));
  await type('Minutes', '25');
  for (const step of steps) {
    await (typeof step === 'number' ? leaveUntil(device, Date.now() + step * 60_000) : tap(step));
  }
}

/** Whatever a finger can operate, found by its handlers and not by what it says of itself. */
function controls() {
  return screen.UNSAFE_root.findAll(
    ({ type, props }) =>
      typeof type === 'string' && Boolean(props.onClick ?? props.onPress ?? props.onChangeText),
  )
    .filter((control) => !isHiddenFromAccessibility(control))
    .map(({ type, props }) => ({
      role: type === 'TextInput' ? 'textbox' : (props.role ?? props.accessibilityRole),
      name: props['aria-label'] ?? props.accessibilityLabel,
    }));
}

describe.each(Object.entries(SCREENS))('%s', (_, steps) => {
  beforeEach(() => goTo(steps));

  test('gives every control a role and a name', () => {
    expect(controls()).not.toEqual([]);
    expect(controls().filter(({ role, name }) => !role || !name)).toEqual([]);
  });

  test('has no word for failure', () => {
    expect(
      screen.queryAllByText(
        /\b(fail\w*|missed|late|overdue|gave up|time.s up|error|invalid|streak)\b/i,
      ),
    ).toEqual([]);
  });
});
