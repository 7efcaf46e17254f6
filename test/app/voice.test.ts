import { deviceWith } from '../support/archives';
import { idle, launch } from '../support/headless';
import { muteWarnings } from '../support/quiet';
import { aTask } from '../support/samples';

const laundry = aTask({ title: 'Laundry' });

const titlesOn = ({ app }) => app.tasks.getState().open.map((task) => task.title);

async function launchAfterSaying(...titles) {
  const device = await deviceWith({ tasks: [laundry] });
  for (const title of titles) device.voice.add(title);
  return launch(device);
}

async function sayToOpenApp(phone, title, id?) {
  phone.voice.add(title, id);
  phone.foreground.setVisible(true);
  await idle();
}

test('tasks said while the app was not running go at the end, in the order said', async () => {
  expect(titlesOn(await launchAfterSaying('Email', 'Dishes'))).toEqual([
    'Laundry',
    'Email',
    'Dishes',
  ]);
});

test('a task said over the open app is there when the assistant goes away', async () => {
  const phone = await launchAfterSaying();

  await sayToOpenApp(phone, ' Call\nthe bank ');

  expect(titlesOn(phone)).toEqual(['Laundry', 'Call the bank']);
});

test('an empty title adds nothing, and leaves the queue', async () => {
  const phone = await launchAfterSaying('  ');

  expect(titlesOn(phone)).toEqual(['Laundry']);
  expect(phone.voice.list()).toEqual([]);
});

test('a title that is too long is shortened, and kept whole as a note', async () => {
  const phone = await launchAfterSaying('a'.repeat(250));

  expect(titlesOn(phone)[1]).toBe(`${'a'.repeat(199)}…`);
  expect(phone.storage.rows('notes')).toMatchObject([{ body: 'a'.repeat(250) }]);
});

test('a title that was stored just before a kill is not added again', async () => {
  const phone = await launchAfterSaying();

  await sayToOpenApp(phone, 'As first said', laundry.id);

  expect(titlesOn(phone)).toEqual(['Laundry']);
});

test('a title stays queued while storage refuses it', async () => {
  muteWarnings();
  const phone = await launchAfterSaying();
  phone.storage.refuseWrites();

  await sayToOpenApp(phone, 'Email');

  expect(phone.voice.list()).toMatchObject([{ text: 'Email' }]);
});
