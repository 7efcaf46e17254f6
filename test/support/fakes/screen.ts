import type { LockScreenBlock } from '@/domain/block/lockScreenBlock';
import type { CuePlayer } from '@/services/cues/cuePlayer';
import type { Display } from '@/services/device/display';
import type { Foreground } from '@/services/device/foreground';
import type { LockScreen } from '@/services/lockScreen/lockScreen';
import { Emitter } from './emitter';

export class FakeForeground extends Emitter<boolean> implements Foreground {
  private visible = true;

  isVisible = () => this.visible;

  setVisible(visible: boolean) {
    this.visible = visible;
    this.emit(visible);
  }
}

export class FakeDisplay implements Display {
  isKeptAwake = false;
  announced: string[] = [];
  theme = 'system';

  stayAwake = async () => void (this.isKeptAwake = true);
  allowSleep = async () => void (this.isKeptAwake = false);
  announce = (text: string) => void this.announced.push(text);
  setTheme = (theme: string) => void (this.theme = theme);
}

export class FakeLockScreen implements LockScreen {
  shown: LockScreenBlock | null = null;

  show = async (block: LockScreenBlock) => void (this.shown = block);
  clear = async () => void (this.shown = null);
}

export class FakeCuePlayer implements CuePlayer {
  played: string[] = [];

  play = async (sound: string) => void this.played.push(sound);
}
