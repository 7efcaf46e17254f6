import type { Block, LiveBlock } from '../block/block';
import {
  reopenBlock,
  endIfUndoExpired,
  startBlock,
  stopBlock,
  UNDO_WINDOW_MS,
  undoStop,
} from '../block/blockLife';
import { countsFrom } from '../block/blockTime';
import type { Instant } from '../time/time';
import type { BlockCommand } from './watchProtocol';

/**
 * The blocks to store for a tap on the watch, which counts from when it was made however late it
 * arrives. `named` is the stored block that it names, and `live` is whichever block is live now.
 */
export function applyBlockCommand(
  command: BlockCommand,
  named: Block | undefined,
  live: LiveBlock | null,
): Block[] {
  const other = live?.id === command.block.id ? null : live;
  const next = afterTap(command, named);
  if (!other) return [next];
  if (other.state === 'stopping' && other.undoDeadline <= command.at) {
    return [endIfUndoExpired(other, command.at), next];
  }

  // Another block is live, and is never displaced. Work that was done is still recorded.
  const outcome =
    next.state === 'ended' ? next : endIfUndoExpired(next, command.at + UNDO_WINDOW_MS);
  return outcome.state === 'ended' ? [outcome] : [];
}

function afterTap({ type, at, block: described }: BlockCommand, named: Block | undefined): Block {
  const { id, task, plannedSec } = described;
  const onWatch = startBlock(
    { id, task: { ...task, firstMove: null }, plannedSec },
    described.countsFrom,
  );
  const block = named ?? onWatch;
  if (type === 'startBlock') return block;
  if (type === 'stopBlock') return afterStop(block, onWatch, at);
  return block.state === 'ended' ? reopenBlock(block, at) : undoStop(block, at);
}

function afterStop(block: Block, onWatch: LiveBlock, at: Instant): Block {
  if (block.state !== 'stopping' && block.state !== 'ended') return stopBlock(block, at);
  if (block.state === 'ended' && block.deletedAt !== null) return block;

  // The phone has an end already. The watch knows better if it was first, or went on after an Undo.
  const watchKnowsBetter = at < block.endedAt || onWatch.startedAt > countsFrom(block, at);
  return watchKnowsBetter ? stopBlock({ ...onWatch, updatedAt: block.updatedAt }, at) : block;
}
