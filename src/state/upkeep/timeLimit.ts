import { SECOND_MS } from '@/domain/time/time';
import { runAfter, type Clock } from '@/services/device/clock';

const ANSWER_WITHIN_MS = 3 * SECOND_MS;

/** Rejects if the system does not answer in time, so that one call cannot hold up all later ones. */
export function withTimeLimit<T>(
  clock: Clock,
  call: Promise<T>,
  onLateAnswer?: () => void,
): Promise<T> {
  return new Promise((resolve, reject) => {
    const stopWaiting = runAfter(clock, ANSWER_WITHIN_MS, () => {
      reject(new Error('The system did not answer.'));
      call.then(onLateAnswer, reject);
    });
    void call.then(resolve, reject).finally(stopWaiting);
  });
}
