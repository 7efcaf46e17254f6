import type { LockScreenBlock } from '@/domain/block/lockScreenBlock';

export interface LockScreen {
  /** Shows the block in place of whatever was shown. */
  show(block: LockScreenBlock): Promise<void>;
  clear(): Promise<void>;
}
