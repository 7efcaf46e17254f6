export const runningOver = `
  ALTER TABLE blocks ADD COLUMN cue TEXT;
  ALTER TABLE blocks ADD COLUMN cuedUpToSec INTEGER;
  ALTER TABLE blocks ADD COLUMN stopTappedAt INTEGER;

  UPDATE blocks
  SET cue = iif(cueAt IS NULL, NULL, json_object('at', cueAt, 'isFinished', json('false'))),
      cuedUpToSec = 0,
      stopTappedAt = undoDeadline - 10000
  WHERE state <> 'ended';

  ALTER TABLE blocks DROP COLUMN cueAt;
`;
