import * as fc from 'fast-check';
import { createMemoryStore } from '../../dev/relay/memoryStore';
import { archiveOf } from '../support/archives';
import { aNote, aTask } from '../support/samples';
import { createNetwork, losingPushReplies, offline, syncInTurn } from './network';

const tasks = [1, 2, 3].map((createdAt) => aTask({ createdAt, updatedAt: 1 }));
const notes = [aNote({ updatedAt: 1 }), aNote({ updatedAt: 1 })];

/** `words` holds each word that was typed into a note, and that no user knowingly deleted. */
const ACTIONS = {
  sync: ({ phone }) => phone.sync(),
  goOffline: ({ phone }) => (phone.send = offline),
  loseReplies: ({ phone }) => (phone.send = losingPushReplies),
  reconnect({ phone }) {
    phone.send = fetch;
    return phone.sync();
  },
  restart: ({ phone }) => phone.restart().then(phone.sync),
  wipeRelay: ({ network, pick }) => pick === 0 && (network.context.store = createMemoryStore()),
  addTask: ({ phone, word }) => phone.app.tasks.add(word),
  editTask: ({ phone, pick, word }) =>
    phone.app.tasks.edit(tasks[pick % 3].id, { title: word, firstMove: null }),
  moveTask: ({ phone, pick }) => phone.app.tasks.move(tasks[pick % 3].id, 0),
  deleteTask: ({ phone, pick }) => phone.app.tasks.remove(tasks[pick % 3]),
  changeGap: ({ phone, pick }) => phone.app.settings.change({ ringAgainMin: [1, 3, 5][pick % 3] }),
  addToFirstNote: (step) => addToNote(notes[0], step),
  addToSecondNote: (step) => addToNote(notes[1], step),
  async deleteNote({ phone, words }) {
    const editor = await phone.app.notes.open(notes[1].id);
    for (const word of editor.getState().body.split(' ')) words.delete(word);
    await editor.remove();
  },
};

async function addToNote({ id }, { phone, word, words }) {
  const editor = await phone.app.notes.open(id);
  await editor.write(`${editor.getState().body} ${word}`);
  words.add(word);
}

async function addThreePhones(network, skewsMs) {
  const phones = [];
  for (const skewMs of skewsMs) {
    const phone = await network.addPhone({ tasks, notes }, skewMs);
    // In the background no timer runs, so each round happens where the sequence puts it.
    phone.foreground.setVisible(false);
    await phone.app.sync.join(phones[0]?.secretStore.secret ?? phone.services.randomBytes(16));
    await phone.sync();
    phones.push(phone);
  }
  return phones;
}

function afterAnySequence(check) {
  const skew = fc.integer({ min: -86_400_000, max: 86_400_000 });
  const step = fc.tuple(fc.constantFrom(...Object.keys(ACTIONS)), fc.nat(2), fc.nat(5));
  const property = fc.asyncProperty(
    fc.tuple(skew, skew, skew),
    fc.array(step, { minLength: 40, maxLength: 80 }),
    async (skewsMs, steps) => {
      const network = await createNetwork();
      const phones = await addThreePhones(network, skewsMs);
      const words = new Set<string>();
      for (const [index, [action, which, pick]] of steps.entries()) {
        await ACTIONS[action]({ network, phone: phones[which], pick, word: `<${index}>`, words });
      }
      for (const phone of phones) phone.send = fetch;
      await syncInTurn(...phones, ...phones);
      check(phones, [...words]);
    },
  );
  return fc.assert(property, { seed: 20270108, numRuns: 30 });
}

test('three devices with skewed clocks and bad connections always end with equal archives', () =>
  afterAnySequence(([first, ...others]) => {
    expect(others.map(archiveOf)).toEqual([archiveOf(first), archiveOf(first)]);
  }));

test('three devices with skewed clocks and bad connections never lose the text of a note', () =>
  afterAnySequence(([first], words) => {
    const text = first.noteTexts().join(' ');

    expect(words.filter((word) => !text.includes(word))).toEqual([]);
  }));
