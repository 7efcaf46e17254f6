import { Storage } from '@test/support/fakes/storage';
import { aRunningBlock, aTask } from '@test/support/samples';
import { blocksTable } from '../blocks';
import { NewerDatabaseError, openDatabase } from '../database';
import { listOpenTasks, tasksTable } from '../tasks';

const open = (storage = new Storage()) => openDatabase(storage.connect());

test('a database from a newer app is refused and left untouched', async () => {
  const storage = new Storage();
  storage.sqlite.exec('PRAGMA user_version = 999');

  await expect(open(storage)).rejects.toBeInstanceOf(NewerDatabaseError);
  expect(storage.rows('sqlite_schema')).toEqual([]);
});

test('a write that breaks off half way leaves nothing behind', async () => {
  const db = await open();

  const write = db.write(async (sql) => {
    await tasksTable.save(sql, [aTask()]);
    throw new Error('half way');
  });

  await expect(write).rejects.toThrow('half way');
  expect(await db.read(listOpenTasks)).toEqual([]);
});

test('a write is not undone by another that rolls back at the same time', async () => {
  const db = await open();
  const task = aTask();

  await Promise.allSettled([
    db.write((sql) => tasksTable.save(sql, [aTask({ status: 'unknown' })])),
    db.write((sql) => tasksTable.save(sql, [task])),
  ]);

  expect(await db.read(listOpenTasks)).toEqual([task]);
});

test.each(["'); DROP TABLE tasks; --", '{"a": 1}', '007', 'null', '日本語 🌱 "quoted" \\'])(
  'the title %s stays text',
  async (title) => {
    const db = await open();
    await db.write((sql) => tasksTable.save(sql, [aTask({ title })]));

    expect(await db.read(listOpenTasks)).toMatchObject([{ title }]);
  },
);

test('the database itself refuses a second live block', async () => {
  const db = await open();
  await db.write((sql) => blocksTable.save(sql, [aRunningBlock()]));

  await expect(db.write((sql) => blocksTable.save(sql, [aRunningBlock()]))).rejects.toThrow(
    /UNIQUE/,
  );
});
