import { Directory, Paths } from 'expo-file-system';
import { folderInbox } from '../inbox';

const FIRST = 'F0000000-0000-4000-8000-000000000001';
const SECOND = 'A0000000-0000-4000-8000-000000000002';

function inboxWith(name, files) {
  const folder = new Directory(Paths.document, name);
  folder.create();
  for (const [fileName, text] of Object.entries(files))
    folder.createFile(fileName, null).write(text);
  return folderInbox(name);
}

test('an inbox to which nothing was ever written is empty', () => {
  expect(folderInbox('unused')()).toEqual([]);
});

test('files named as Swift names them arrive oldest first, with lower-case ids', () => {
  const inbox = inboxWith('two', {
    [`1799400002000_${SECOND}.txt`]: 'Email',
    [`1799400001000_${FIRST}.txt`]: 'Laundry',
  });

  expect(inbox()).toMatchObject([{ id: FIRST.toLowerCase(), text: 'Laundry' }, { text: 'Email' }]);
});

test('a file that is still being written is left alone', () => {
  expect(inboxWith('partial', { '.dat.nosync1234': 'Laun' })()).toEqual([]);
});

test('a removed arrival does not come again', () => {
  const inbox = inboxWith('one', { [`1799400001000_${FIRST}.txt`]: 'Laundry' });

  inbox()[0].remove();

  expect(inbox()).toEqual([]);
});
