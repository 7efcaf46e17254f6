import { createStore } from 'zustand';
import type { Work } from '@/data/database';
import { updateById } from '@/data/table';
import { listOpenTasks, saveTaskOrder, tasksTable } from '@/data/tasks';
import { editRecord } from '@/domain/record';
import { createTask, moveTask, type Task } from '@/domain/task';
import type { NoticeStore } from './noticeStore';
import type { Readable, StoreContext } from './store';

interface TaskState {
  /** In the user's order. The first is the current task. */
  open: Task[];
  /** A new task's title, typed and not yet added. It outlives the sheet it was typed in. */
  draft: string;
}

export interface TaskStore extends Readable<TaskState> {
  reload(): Promise<void>;
  keepDraft(draft: string): void;
  add(title: string): Promise<boolean>;
  edit(id: string, text: Pick<Task, 'title' | 'firstMove'>): Promise<boolean>;
  move(id: string, position: number): Promise<boolean>;
  markDone(id: string): Promise<boolean>;
  remove(id: string): Promise<boolean>;
}

export function createTaskStore(
  { services, db, save }: StoreContext,
  notices: NoticeStore,
): TaskStore {
  const { clock, newId } = services;
  const store = createStore<TaskState>(() => ({ open: [], draft: '' }));

  function change(work: Work<void>): Promise<boolean> {
    return save(
      async (sql) => {
        await work(sql);
        return listOpenTasks(sql);
      },
      (open) => store.setState({ open }),
    );
  }

  function edit(id: string, changes: Partial<Task>): Promise<boolean> {
    return change((sql) =>
      updateById(sql, tasksTable, id, (task) => editRecord(task, changes, clock.now())),
    );
  }

  async function close(id: string, status: Task['status'], text: string): Promise<boolean> {
    const saved = await edit(id, { status });
    if (saved) notices.offerUndo(text, () => edit(id, { status: 'open' }));
    return saved;
  }

  return {
    ...store,
    reload: async () => store.setState({ open: await db.read(listOpenTasks) }),
    keepDraft: (draft) => store.setState({ draft }),
    add: (title) =>
      change(async (sql) => {
        const task = createTask({ id: newId(), title }, await listOpenTasks(sql), clock.now());
        await tasksTable.save(sql, [task]);
      }),
    edit,
    move: (id, position) =>
      change(async (sql) => {
        const ids = (await listOpenTasks(sql)).map((task) => task.id);
        await saveTaskOrder(sql, moveTask(ids, id, position), clock.now());
      }),
    markDone: (id) => close(id, 'done', 'Marked as done'),
    remove: (id) => close(id, 'archived', 'Task deleted'),
  };
}
