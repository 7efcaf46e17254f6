import type { LockScreenBlock } from '@/domain/lockScreenBlock';

export interface LockScreen {
  /** Shows the block in place of whatever was shown. */
  show(block: LockScreenBlock): Promise<void>;
  clear(): Promise<void>;
}
