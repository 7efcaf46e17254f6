import { once } from 'node:events';
import { request } from 'node:http';
import { randomHex, sealedRecords } from './samples';

/** Begins the push of a full batch, and resolves once the relay is waiting for its body. */
export async function openUpload(address: string) {
  let unsent = JSON.stringify({ records: sealedRecords(4, 256 * 1024) });
  const upload = request(`${address}/records`, {
    method: 'POST',
    agent: false,
    headers: {
      authorization: `Bearer ${randomHex()}`,
      'content-type': 'application/json',
      'content-length': unsent.length,
      expect: '100-continue',
    },
  });
  const outcome = new Promise((resolve) => {
    upload.on('response', (response) => resolve(response.resume().statusCode));
    upload.on('error', () => resolve('closed'));
  });
  await once(upload, 'continue');

  function send(bytes: number) {
    upload.write(unsent.slice(0, bytes));
    unsent = unsent.slice(bytes);
  }

  return {
    /** The answer's status, or 'closed' if the connection ended without one. */
    outcome,
    send,
    sendEvery(intervalMs: number, bytes: number) {
      const timer = setInterval(send, intervalMs, bytes);
      void outcome.then(() => clearInterval(timer));
    },
    finish: () => upload.end(unsent),
  };
}
