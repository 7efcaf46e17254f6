// Three devices with wrong clocks and bad connections do things in a random order. Every edit types
// a word that is used nowhere else, so each word can be followed to the end.

import * as fc from 'fast-check';
import { createMemoryStore } from '../../dev/relay/memoryStore';
import { archiveOf } from '../support/archives';
import { aNote, aTask } from '../support/samples';
import { retypeTask } from '../support/taskEditor';
import { importInto, textOf } from '../support/transfers';
import { createNetwork, losingPushReplies, offline, syncInTurn } from './network';

const tasks = [1, 2, 3].map((createdAt) => aTask({ createdAt, updatedAt: 1 }));
const notes = [1, 2, 3].map(() => aNote({ updatedAt: 1 }));

const wordsIn = (text) => text.match(/<\d+>/g) ?? [];
const wordsOn = (phone) => wordsIn(JSON.stringify(archiveOf(phone)));
const find = (phone, table, id) => phone.storage.rows(table).find((row) => row.id === id);

const EDITS = {
  addToNote: (step) => editNote(step, (body) => `${body} ${step.word}`),
  rewriteNote: (step) => editNote(step, () => step.word),
  deleteNote: (step) => step.pick < 2 && editNote(step, () => ''),
  renameTask: (step) => editTask(step, { title: step.word }),
  typeFirstMove: (step) => editTask(step, { firstMove: step.word }),
  deleteTask: (step) => step.pick < 2 && deleteTask(step),
};

const OTHER_ACTIONS = {
  sync: ({ phone }) => phone.sync(),
  goOffline: ({ phone }) => (phone.send = offline),
  loseReplies: ({ phone }) => (phone.send = losingPushReplies),
  reconnect({ phone }) {
    phone.send = fetch;
    return phone.sync();
  },
  restart: ({ phone }) => phone.restart().then(phone.sync),
  async rejoin({ phone }) {
    const { secret } = phone.secretStore;
    await phone.app.sync.turnOff();
    await phone.app.sync.join(secret);
    await phone.sync();
  },
  async export({ phone, story }) {
    await phone.app.transfers.exportToFolder();
    story.exported = phone.exportFiles.saved;
  },
  async import({ phone, story }) {
    await importInto(phone, story.exported);
    for (const word of wordsIn(story.exported.map(textOf).join())) story.imported.add(word);
  },
  dumpRelay: async ({ network, phone, story }) => (story.dump = await network.dumpRelay(phone)),
  restoreRelay({ network, story }) {
    network.context.store = story.dump;
    story.dump = createMemoryStore();
  },
  addTask: ({ phone }) => phone.app.tasks.add('Another'),
  moveTask: ({ phone, pick }) => phone.app.tasks.move(tasks[pick % 3].id, 0),
  changeGap: ({ phone, pick }) => phone.app.settings.change({ ringAgainMin: [1, 3, 5][pick % 3] }),
};

function editNote({ phone, pick, story }, change) {
  const { id } = notes[pick % 3];
  return story.follow(phone, 'notes', id, async () => {
    const editor = await phone.app.notes.open(id);
    await editor.write(change(editor.getState().body));
  });
}

function editTask({ phone, pick, story }, changes) {
  const { id } = tasks[pick % 3];
  return story.follow(phone, 'tasks', id, () => retypeTask(phone, id, changes));
}

function deleteTask({ phone, pick, story }) {
  const task = tasks[pick % 3];
  return story.follow(phone, 'tasks', task.id, () => phone.app.tasks.remove(task));
}

/** What the users have done, as far as the rules care. */
class Story {
  typed = new Set();
  /** Words that someone who saw them has replaced or deleted. */
  removed = new Set();
  imported = new Set();
  exported = [];
  dump = createMemoryStore();

  async follow(phone, table, id, edit) {
    const before = wordsIn(JSON.stringify(find(phone, table, id)));
    await edit();
    const after = wordsIn(JSON.stringify(find(phone, table, id)));
    for (const word of after) this.typed.add(word);
    for (const word of before) if (!after.includes(word)) this.removed.add(word);
  }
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

async function syncOnline(...phones) {
  for (const phone of phones) phone.send = fetch;
  await syncInTurn(...phones);
}

/** With `editsInTurn`, a device first fetches the last edit, so no two edits are ever made apart. */
function afterAnySequence({ editsInTurn }, check) {
  const actions = { ...EDITS, ...OTHER_ACTIONS };
  const skew = fc.constantFrom(0, -86_400_000, 60_000, 86_400_000, 72 * 365 * 86_400_000);
  const step = fc.tuple(fc.constantFrom(...Object.keys(actions)), fc.nat(2), fc.nat(5));
  const property = fc.asyncProperty(
    fc.tuple(skew, skew, skew),
    fc.array(step, { minLength: 40, maxLength: 80 }),
    async (skewsMs, steps) => {
      const network = await createNetwork();
      const phones = await addThreePhones(network, skewsMs);
      const story = new Story();
      let lastEditor = phones[0];
      for (const [index, [action, which, pick]] of steps.entries()) {
        const phone = phones[which];
        // An import is an edit too, when it brings a record back.
        if (editsInTurn && (action in EDITS || action === 'import') && phone !== lastEditor) {
          await syncOnline(lastEditor, phone);
          lastEditor = phone;
        }
        await actions[action]({ network, phone, pick, word: `<${index}>`, story });
      }
      await syncOnline(...phones, ...phones);
      check(phones, story);
    },
  );
  return fc.assert(property, { seed: 20270108, numRuns: 20 });
}

test('the devices end with equal archives', () =>
  afterAnySequence({ editsInTurn: false }, ([first, ...others]) => {
    expect(others.map(archiveOf)).toEqual([archiveOf(first), archiveOf(first)]);
  }));

test('text survives unless someone who saw it replaced or deleted it', () =>
  afterAnySequence({ editsInTurn: false }, ([phone], { typed, removed }) => {
    const kept = wordsOn(phone);

    expect([...typed].filter((word) => !removed.has(word) && !kept.includes(word))).toEqual([]);
  }));

test('no copy appears without edits made apart', () =>
  afterAnySequence({ editsInTurn: true }, ([phone]) => {
    expect(phone.storage.rows('notes')).toHaveLength(notes.length);
  }));

test('nothing deleted returns without an edit made apart or an import', () =>
  afterAnySequence({ editsInTurn: true }, ([phone], { removed, imported }) => {
    expect(wordsOn(phone).filter((word) => removed.has(word) && !imported.has(word))).toEqual([]);
  }));
