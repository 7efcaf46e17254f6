import { blocksTable, findLiveBlock } from '@/data/blocks';
import { countdownsTable } from '@/data/countdowns';
import { unqueue } from '@/data/outbox';
import type { Sql } from '@/data/sql';
import { replaceById } from '@/data/table';
import { claimWatchCommand } from '@/data/watchCommands';
import { dismissCountdown, startCountdown } from '@/domain/countdown/countdown';
import type { Instant } from '@/domain/time/time';
import { applyBlockCommand } from '@/domain/watch/watchBlock';
import {
  watchCommandSchema,
  watchMessageSchema,
  type WatchCommand,
} from '@/domain/watch/watchProtocol';

/** Carries out those commands of a message that have not been seen before. */
export async function applyWatchMessage(sql: Sql, text: string, now: Instant): Promise<void> {
  for (const entry of watchMessageSchema.safeParse(JSON.parse(text)).data ?? []) {
    const isNew = await claimWatchCommand(sql, entry.id);
    const command = watchCommandSchema.safeParse(entry).data;
    // The watch's clock may be a little ahead.
    if (isNew && command) await apply(sql, { ...command, at: Math.min(command.at, now) });
  }
}

async function apply(sql: Sql, command: WatchCommand): Promise<void> {
  switch (command.type) {
    case 'startCountdown':
      return countdownsTable.save(sql, [
        startCountdown(command.countdownId, command.timer, command.at),
      ]);
    case 'dismissCountdown':
      return replaceById(sql, countdownsTable, command.countdownId, (countdown) =>
        dismissCountdown(countdown, command.at),
      );
    default: {
      const [named] = await blocksTable.findByIds(sql, [command.block.id]);
      const blocks = applyBlockCommand(command, named, await findLiveBlock(sql));
      // A late Undo reopens an ended block, and a live block does not sync.
      await unqueue(
        sql,
        'blocks',
        blocks.filter(({ state }) => state !== 'ended').map(({ id }) => id),
      );
      return blocksTable.save(sql, blocks);
    }
  }
}
