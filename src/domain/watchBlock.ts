import type { Block, LiveBlock } from './block';
import {
  reopenBlock,
  settleBlock,
  startBlock,
  stopBlock,
  UNDO_WINDOW_MS,
  undoStop,
} from './blockLife';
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
  const other = live && live.id !== command.block.id ? settleBlock(live, command.at) : null;
  const next = afterTap(command, named);
  if (!other) return [next];
  if (other.state === 'ended') return [other, next];

  // Another block is live, and is never displaced. Work that was done is still recorded.
  const outcome = next.state === 'ended' ? next : settleBlock(next, command.at + UNDO_WINDOW_MS);
  return outcome.state === 'ended' ? [outcome] : [];
}

function afterTap({ type, at, block: described }: BlockCommand, named: Block | undefined): Block {
  const { id, task, plannedSec, countsFrom } = described;
  const block =
    named ?? startBlock({ id, task: { ...task, firstMove: null }, plannedSec }, countsFrom);
  if (type === 'startBlock') return block;
  if (type === 'stopBlock') return block.state === 'ended' ? block : stopBlock(block, at);
  return block.state === 'ended' ? reopenBlock(block, at) : undoStop(block, at);
}
