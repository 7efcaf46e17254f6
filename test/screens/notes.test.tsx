import { deviceWith } from '../support/archives';
import { muteWarnings } from '../support/quiet';
import { aNote } from '../support/samples';
import { at } from '../support/time';
import { killAndReopenAt, openLeeway, screen, tap, type } from '../support/user';

let device;

beforeEach(async () => {
  device = await openLeeway(
    await deviceWith({ notes: [aNote({ body: 'Shopping\nSee https://example.org/soap.' })] }),
  );
  await tap('Notes');
});

test('a new note is in the list after closing the editor', async () => {
  await tap('New note');
  await type('Text', 'An idea');

  await tap('Close');

  expect(screen.getByLabelText('An idea')).toBeOnTheScreen();
});

test('what was typed survives a kill with the editor open', async () => {
  await tap('Shopping');
  await type('Text', 'Shopping for Friday');

  await killAndReopenAt(device, at('11:00:00'), '/notes');

  expect(screen.getByLabelText('Shopping for Friday')).toBeOnTheScreen();
});

test('a new note that is left empty is not stored', async () => {
  await tap('New note');

  await tap('Close');

  expect(device.storage.rows('notes')).toHaveLength(1);
});

test('a link opens in the in-app browser', async () => {
  await tap('Shopping');

  await tap('example.org/soap');

  expect(device.openedLinks).toEqual(['https://example.org/soap']);
});

test('a paste past the limit says so, and the note stays as it was', async () => {
  await tap('Shopping');

  await type('Text', 'a'.repeat(20_050));

  expect(screen.getByText(/50 characters more than a note holds/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Text')).toHaveDisplayValue(/^Shopping/);
});

test('deleting a note erases its text', async () => {
  await tap('Shopping');

  await tap('Delete note');

  expect(screen.getByText('No notes yet.')).toBeOnTheScreen();
  expect(device.storage.rows('notes')).toMatchObject([{ body: '' }]);
});

test('a deletion can be undone', async () => {
  await tap('Shopping');
  await tap('Delete note');

  await tap('Undo');

  expect(screen.getByLabelText('Shopping')).toBeOnTheScreen();
});

describe('when storage refuses the text', () => {
  beforeEach(async () => {
    muteWarnings();
    await tap('Shopping');
    device.storage.refuseWrites();
    await type('Text', 'Not stored');
  });

  test('Close keeps the editor open on it', async () => {
    await tap('Close');

    expect(screen.getByLabelText('Text')).toHaveDisplayValue('Not stored');
  });

  test('the user can still choose to leave', async () => {
    await tap('Leave without saving');

    expect(screen.getByLabelText('New note')).toBeOnTheScreen();
  });
});
