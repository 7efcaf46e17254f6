import { createStore } from 'zustand';
import { findLastBlockOf, matchLiveBlockToTask } from '@/data/blocks';
import type { Sql } from '@/data/sql';
import {
  appendTask,
  editTaskById,
  listDoneTasks,
  listOpenTasks,
  placeTask,
  saveTypedText,
} from '@/data/tasks';
import type { EndedBlock } from '@/domain/block/block';
import { DELETED, type Task, type TaskText } from '@/domain/task/task';
import { bindToDatabase } from './bindToDatabase';
import type { StoreContext } from './context';
import { createPagedList, type PagedList } from './pagedList';
import type { Readable } from './readable';

interface StoredTasks {
  /** In the user's order. The first is the current task. */
  open: Task[];
  /** The current task's latest block in History. */
  lastBlock: EndedBlock | null;
  hasDone: boolean;
}

interface TaskState extends StoredTasks {
  /** A new task's title, typed and not yet added. It outlives the sheet it was typed in. */
  draft: string;
}

export interface TaskStore extends Readable<TaskState> {
  done: PagedList<Task>;
  reload(): Promise<void>;
  keepDraft(draft: string): void;
  add(title: string): Promise<boolean>;
  /** For the editor. Text that has arrived since `seen` is not lost. */
  saveTyped(id: string, typed: TaskText, seen: TaskText): Promise<boolean>;
  move(id: string, position: number): Promise<boolean>;
  markDone(task: Task): Promise<boolean>;
  /** Opens a done task again, at the end of the list. */
  putBack(id: string): Promise<boolean>;
  /** Undo brings the task back with the text that is given here. */
  remove(task: Task): Promise<boolean>;
}

export function createTaskStore(context: StoreContext): TaskStore {
  const { clock, newId } = context.services;
  const store = createStore<TaskState>(() => ({
    open: [],
    lastBlock: null,
    hasDone: false,
    draft: '',
  }));
  const done = createPagedList(context.db, listDoneTasks);
  const { reload, change } = bindToDatabase(context, readTasks, (stored) => {
    store.setState(stored);
    return done.reload();
  });

  async function edit(id: string, changes: Partial<Task>, position?: number): Promise<boolean> {
    let hasChangedBlock = false;
    const saved = await change(async (sql) => {
      await editTaskById(sql, id, changes, context.stamp());
      if (position !== undefined) await placeTask(sql, id, position, clock.now());
      hasChangedBlock = await matchLiveBlockToTask(sql);
    });
    if (hasChangedBlock) await context.reloadStores();
    return saved;
  }

  async function takeOffList(
    task: Task,
    verb: string,
    changes: Partial<Task>,
    undone: Partial<Task>,
  ): Promise<boolean> {
    const index = store.getState().open.findIndex(({ id }) => id === task.id);
    const undo = (): Promise<boolean> => edit(task.id, undone, index < 0 ? undefined : index);
    const saved = await edit(task.id, changes);
    if (saved) context.notices.offerUndo({ text: `${verb}: ${task.title}`, undo });
    return saved;
  }

  return {
    ...store,
    done,
    reload,
    keepDraft: (draft) => store.setState({ draft }),
    add: (title) => change((sql) => appendTask(sql, { id: newId(), title }, context.stamp())),
    // It reloads every store, since it may have made a note.
    saveTyped: (id, typed, seen) =>
      context.save(async (sql) => {
        await saveTypedText(sql, id, { typed, seen }, context.stamp());
        await matchLiveBlockToTask(sql);
      }, context.reloadStores),
    move: (id, position) => change((sql) => placeTask(sql, id, position, clock.now())),
    markDone: (task) => takeOffList(task, 'Done', { status: 'done' }, { status: 'open' }),
    putBack: (id) => edit(id, { status: 'open' }, Infinity),
    remove(task) {
      const { title, firstMove, status } = task;
      return takeOffList(task, 'Deleted', { status: DELETED }, { title, firstMove, status });
    },
  };
}

async function readTasks(sql: Sql): Promise<StoredTasks> {
  const open = await listOpenTasks(sql);
  return {
    open,
    lastBlock: open[0] ? await findLastBlockOf(sql, open[0].id) : null,
    hasDone: (await listDoneTasks(sql, undefined, 1)).length > 0,
  };
}
