import { plannedEnd, whenWorked, workedSec } from '@/domain/block/blockTime';

const MINUTE_MS = 60_000;

const askedFor = (at) => ({ at, hasSounded: false, isOver: false });

/**
 * A second, simpler account of which cues the user has asked for, to hold the app's against.
 * A cue that is due is `{ at, isOptional }`. Level 4's repeats are optional, since the system holds
 * only so many, and so is an automatic cue in time that a clock set back has brought round again.
 */
export class AskedCues {
  private ofBlock = null;
  private ofTime = null;
  private automaticSounded = new Set();
  private mostWorkedSec = 0;

  /** Takes note of an event, given the live block before and after it. */
  follow(name, value, { before, after, settings }) {
    const now = Date.now();
    const wasOver = before?.state === 'running' && now >= plannedEnd(before);

    if (after && (after.id !== before?.id || after.plannedSec !== before.plannedSec)) {
      this.ofBlock = askedFor(plannedEnd(after));
      this.automaticSounded.clear();
      this.mostWorkedSec = 0;
    }
    if (name === 'undo' && before?.state === 'stopping' && this.ofBlock?.isOver === false) {
      this.ofBlock.at += now - before.stopTappedAt;
    }
    if (name === 'cueAgain' && wasOver) {
      const quietUntil = this.ofBlock?.at <= now ? this.ofBlock.at + MINUTE_MS : now;
      this.mostWorkedSec = Math.max(this.mostWorkedSec, workedSec(after, quietUntil));
      this.ofBlock = askedFor(now + 5 * MINUTE_MS);
    }
    if (name === 'cancelNextCue' && wasOver) this.ofBlock = null;
    if (name === 'cueAt') this.ofTime = askedFor(now + (value + 1) * 1000);
    if (name === 'cancelCueAt') this.ofTime = null;

    const endsAll = name === 'silence' || name === 'cueAgain' || settings.cueCeiling < 4;
    for (const cue of [this.ofBlock, this.ofTime].filter((cue) => cue?.at <= now)) {
      if (endsAll || (cue === this.ofBlock && after?.state !== 'running')) cue.isOver = true;
    }
    if (after) this.mostWorkedSec = Math.max(this.mostWorkedSec, workedSec(after, now));
  }

  dueBetween(from, to, block, settings) {
    const isRunning = block?.state === 'running';
    return [
      ...this.soundingsOf(this.ofTime, to, settings),
      ...(isRunning ? this.soundingsOf(this.ofBlock, to, settings) : []),
      ...(isRunning ? this.automatic(from, to, block, settings) : []),
    ].filter(({ at }) => from < at && at <= to);
  }

  private soundingsOf(cue, to, { cueCeiling }) {
    if (!cue || cue.isOver || cue.at > to) return [];
    const soundings = [{ at: cue.at, isOptional: cue.hasSounded }];
    cue.hasSounded = true;
    for (let at = cue.at + 30_000; cueCeiling === 4 && at <= to; at += 30_000) {
      soundings.push({ at, isOptional: true });
    }
    return soundings;
  }

  private automatic(from, to, block, { earlyBuzz, regularCueMin }) {
    const marksSec = earlyBuzz && block.plannedSec >= 600 ? [block.plannedSec - 300] : [];
    const restAt = Math.max(plannedEnd(block), block.answeredAt) + 180 * MINUTE_MS;
    for (let count = 1; regularCueMin; count++) {
      const sec = block.plannedSec + count * regularCueMin * 60;
      const at = whenWorked(block, sec);
      if (at > restAt) break;
      const givesWay = [this.ofBlock, this.ofTime].some(
        (cue) => Math.abs(cue?.at - at) <= MINUTE_MS,
      );
      if (!givesWay) marksSec.push(sec);
    }

    const due = marksSec
      .map((sec) => ({ sec, at: whenWorked(block, sec), isOptional: sec <= this.mostWorkedSec }))
      .filter(({ sec, at }) => from < at && at <= to && !this.automaticSounded.has(sec));
    due.filter((cue) => !cue.isOptional).forEach(({ sec }) => this.automaticSounded.add(sec));
    return due;
  }
}
