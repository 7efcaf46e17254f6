import type { LiveBlock } from '../block/block';
import { BLOCK_URL, stopUrl } from '../block/blockLinks';
import { REPEATING_LEVEL, type CueButton, type CueLevel, type CueMessage } from '../cue/cue';
import type { Settings } from '../settings/settings';
import { MINUTE_MS } from '../time/time';

export const ASKED_FOR = 'This is the cue you asked for';

export function cueAgainLabel(ringAgainMin: number): string {
  return `Cue me in ${ringAgainMin} min`;
}

/** Native code sets its further cue under this id too, so the app's own replaces it. */
export function againCueId(block: LiveBlock): string {
  return `${block.id}.again`;
}

export function silenceButtons(ceiling: CueLevel): CueButton[] {
  return ceiling === REPEATING_LEVEL ? [{ answer: 'silence', label: 'Silence' }] : [];
}

export function earlyBuzzMessage(block: LiveBlock, leftMin: number): CueMessage {
  return blockMessage(block, `${leftMin} min left.`, []);
}

/** For a cue at the planned end or after it. */
export function overMessage(block: LiveBlock, settings: Settings, reason: string): CueMessage {
  const { cueCeiling, ringAgainMin } = settings;
  const followUp = {
    id: againCueId(block),
    afterMs: ringAgainMin * MINUTE_MS,
    body: overBody(ASKED_FOR),
  };
  return blockMessage(block, overBody(reason), [
    ...silenceButtons(cueCeiling),
    { answer: 'again', label: cueAgainLabel(ringAgainMin), followUp },
    { answer: 'stop', label: 'Stop', url: stopUrl(block) },
  ]);
}

function overBody(reason: string): string {
  return `${reason}. Stop or carry on, as you like.`;
}

function blockMessage(block: LiveBlock, body: string, buttons: CueButton[]): CueMessage {
  return {
    form: 'notification',
    subjectId: block.id,
    title: block.taskTitle,
    body,
    openUrl: BLOCK_URL,
    buttons,
    repeatNumber: 0,
  };
}
