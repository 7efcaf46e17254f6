import { lastWatchCommandId } from '@/data/watchCommands';
import { toWatchSnapshot } from '@/domain/watch/watchSnapshot';
import { unsubscribeAll, type Unsubscribe } from '@/services/device/subscription';
import { applyWatchMessage } from '@/services/watch/applyMessage';
import type { WatchLink } from '@/services/watch/watchLink';
import { followInbox } from './followInbox';
import type { StoreContext } from '../stores/context';
import type { Stores } from '../stores/allStores';

/** Keeps the watch told of what is stored, and takes in what was tapped on it. */
export async function startWatchCompanion(
  context: StoreContext,
  stores: Stores,
  watch: WatchLink,
): Promise<Unsubscribe> {
  const { clock } = context.services;
  const { block, countdowns, history, savedTimers, settings, tasks } = stores;
  let lastCommandId = await context.db.read(lastWatchCommandId);
  let published = '';

  function publish(): void {
    const phone = {
      lastCommandId,
      task: tasks.getState().open[0],
      live: block.getState().live,
      timers: savedTimers.getState().saved,
      countdowns: countdowns.getState().active,
      settings: settings.getState(),
    };
    const snapshot = toWatchSnapshot(phone, clock.now());
    const text = JSON.stringify(snapshot);
    if (text !== published) watch.publish(snapshot);
    published = text;
  }

  async function showAndConfirm(): Promise<void> {
    // This also reloads the block, without showing an undo bar for a Stop that is too old to undo.
    await block.endIfUndoExpired();
    await Promise.all([countdowns.reload(), history.reload()]);
    lastCommandId = await context.db.read(lastWatchCommandId);
    publish();
  }

  const stopListening = await followInbox(
    context,
    watch,
    (sql, { text }) => applyWatchMessage(sql, text, clock.now()),
    showAndConfirm,
  );
  publish();
  return unsubscribeAll([
    stopListening,
    ...[block, countdowns, savedTimers, settings, tasks].map((store) => store.subscribe(publish)),
  ]);
}
