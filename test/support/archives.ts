import { randomUUID } from 'node:crypto';
import { blocksTable } from '@/data/blocks';
import { notesTable } from '@/data/notes';
import { savedTimersTable } from '@/data/savedTimers';
import { settingsTable } from '@/data/settings';
import { taskOrderTable, tasksTable } from '@/data/tasks';
import { createDevice, type Device } from './device';
import { anEndedBlock, aNote, aTask } from './samples';
import { at } from './time';

const TABLES = {
  tasks: tasksTable,
  taskOrder: taskOrderTable,
  blocks: blocksTable,
  savedTimers: savedTimersTable,
  notes: notesTable,
  settings: settingsTable,
};

export type Archive = Partial<Record<keyof typeof TABLES, unknown[]>>;

/** A device that already holds these records. */
export async function deviceWith(archive: Archive, device = createDevice()) {
  await device.seed(async (sql) => {
    for (const [name, records] of Object.entries(archive)) await TABLES[name].save(sql, records);
  });
  return device;
}

/** Every stored row of the archive, in an order that can be compared. */
export function archiveOf({ storage }: Pick<Device, 'storage'>) {
  return Object.fromEntries(
    Object.keys(TABLES).map((name) => [
      name,
      storage.sqlite.all(`SELECT * FROM ${name} ORDER BY id`),
    ]),
  );
}

/** Eight blocks a day up to this morning, a task for every six and a note for every thirty. */
export function generatedArchive(blockCount: number) {
  const openTasks = 5;
  const tasks = Array.from(
    { length: Math.max(openTasks, Math.round(blockCount / 6)) },
    (_, index) =>
      aTask({
        title: `Task ${index} ${randomUUID().slice(0, index % 30)}`.trim(),
        status: index < openTasks ? 'open' : 'done',
        createdAt: index,
      }),
  );
  const blocks = Array.from({ length: blockCount }, (_, index) =>
    anEndedBlock({
      task: tasks[index % tasks.length],
      startedAt: at('08:00:00') - index * 3 * 3_600_000,
      plannedSec: 60 * (1 + ((index * 7) % 90)),
      workedSec: (index * 613) % 7200,
    }),
  );
  const notes = Array.from({ length: Math.ceil(blockCount / 30) }, (_, index) =>
    aNote({
      body: `Note ${index} https://example.org/${index}\n${'Ideen für später 🌱 '.repeat(index % 60)}`,
      updatedAt: at('08:00:00') - index,
    }),
  );
  return { tasks, blocks, notes };
}
