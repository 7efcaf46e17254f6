// The operator's view of the traffic. It holds numbers only, so it names no caller and no group.

import type { FastifyInstance } from 'fastify';
import type { RefusalReason } from '../src/domain/sync/relayProtocol';
import { MINUTE_MS } from '../src/domain/time/time';
import { reasonFor } from './refusals';

interface Counts {
  requests: number;
  refusals: Partial<Record<RefusalReason, number>>;
  slowestMs: number;
}

/** Logs one line a minute, and a last one as the server closes. Each starts from zero. */
export function logCounts(server: FastifyInstance): void {
  let counts = noCounts();

  function logAndReset(): void {
    server.log.info(counts, 'Counts');
    counts = noCounts();
  }

  const timer = setInterval(logAndReset, MINUTE_MS);

  server.addHook('onRequest', (_request, _reply, done) => {
    counts.requests += 1;
    done();
  });
  server.addHook('onError', (_request, _reply, error, done) => {
    const reason = reasonFor(error);
    counts.refusals[reason] = (counts.refusals[reason] ?? 0) + 1;
    done();
  });
  server.addHook('onResponse', (_request, reply, done) => {
    counts.slowestMs = Math.max(counts.slowestMs, Math.ceil(reply.elapsedTime));
    done();
  });
  server.addHook('onClose', (_server, done) => {
    clearInterval(timer);
    logAndReset();
    done();
  });
}

function noCounts(): Counts {
  return { requests: 0, refusals: {}, slowestMs: 0 };
}
