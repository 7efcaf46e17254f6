import { createStore } from 'zustand';
import { editById } from '@/data/table';
import { appendTask, listOpenTasks, saveTaskOrder, tasksTable } from '@/data/tasks';
import { moveTask, type Task } from '@/domain/task/task';
import type { StoreContext } from './context';
import type { Readable } from './readable';
import { bindToDatabase } from './bindToDatabase';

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

export function createTaskStore(context: StoreContext): TaskStore {
  const { clock, newId } = context.services;
  const store = createStore<TaskState>(() => ({ open: [], draft: '' }));
  const { reload, change } = bindToDatabase(context, listOpenTasks, (open) =>
    store.setState({ open }),
  );

  function edit(id: string, changes: Partial<Task>): Promise<boolean> {
    return change((sql) => editById(sql, tasksTable, id, changes, clock.now()));
  }

  async function close(id: string, status: Task['status'], text: string): Promise<boolean> {
    const saved = await edit(id, { status });
    if (saved) context.notices.offerUndo(text, () => edit(id, { status: 'open' }));
    return saved;
  }

  return {
    ...store,
    reload,
    keepDraft: (draft) => store.setState({ draft }),
    add: (title) => change((sql) => appendTask(sql, { id: newId(), title }, clock.now())),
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
