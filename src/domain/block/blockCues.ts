import type { LiveBlock } from './block';
import { overSec } from './blockTime';
import { LEVEL_SOUNDS, REPEATING_LEVEL, type Cue, type CueMessage } from '../cue/cue';
import type { Settings } from '../settings/settings';
import { MINUTE_MS, SECOND_MS, type Instant } from '../time/time';
import { overText } from '../time/timeText';

const REPEAT_MS = 30 * SECOND_MS;

/** iOS cannot repeat every 30 s, so level 4 is a chain this long, topped up while the app runs. */
export const REPEAT_CHAIN_MIN = 20;

const REPEATS_IN_CHAIN = (REPEAT_CHAIN_MIN * MINUTE_MS) / REPEAT_MS;

type CueSettings = Pick<Settings, 'cueCeiling' | 'ringAgainMin'>;

/** The block's coming cues, and the last that sounded, whose notification can still be answered. */
export function blockCues(block: LiveBlock | null, settings: CueSettings, now: Instant): Cue[] {
  if (block?.state !== 'running' || block.cueAt === null) return [];
  const { cueAt } = block;
  const level = settings.cueCeiling;
  const nthCue = (index: number): Cue => {
    const at = cueAt + index * REPEAT_MS;
    return {
      id: `${cueIdPrefix(block)}${index}`,
      at,
      level,
      sound: LEVEL_SOUNDS[level],
      message: messageAt(block, settings, at),
      isRepeat: index > 0,
    };
  };

  if (level !== REPEATING_LEVEL) return [nthCue(0)];
  const lastSounded = Math.max(0, Math.floor((now - cueAt) / REPEAT_MS));
  return Array.from({ length: 1 + REPEATS_IN_CHAIN }, (_, offset) => nthCue(lastSounded + offset));
}

/** False for a cue of another block, and for one that has had its answer. */
export function awaitsAnswer(block: LiveBlock, cueId: string): boolean {
  return block.cueAt !== null && cueId.startsWith(cueIdPrefix(block));
}

export function cueAgainLabel(ringAgainMin: number): string {
  return `Cue me in ${ringAgainMin} min`;
}

function cueIdPrefix(block: LiveBlock): string {
  return `block.${block.id}.${String(block.cueAt)}.`;
}

function messageAt(block: LiveBlock, settings: CueSettings, at: Instant): CueMessage {
  const over = overSec(block, at);
  const where = over < 60 ? 'This is the end you planned' : overText(over, { showSeconds: false });
  const buttons: CueMessage['buttons'] = [
    { answer: 'again', label: cueAgainLabel(settings.ringAgainMin) },
  ];
  if (settings.cueCeiling === REPEATING_LEVEL) {
    buttons.unshift({ answer: 'acknowledge', label: 'Keep going' });
  }
  return {
    form: 'notification',
    title: block.taskTitle,
    body: `${where}. Stop or carry on, as you like.`,
    buttons,
  };
}
