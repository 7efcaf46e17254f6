import type { Server } from 'node:http';
import type { FastifyHttpOptions } from 'fastify';
import { MINUTE_MS, SECOND_MS } from '../src/domain/time/time';

export interface Timeouts {
  /** How long a request or its answer may go without a byte passing. */
  stallMs: number;
  /** How long a whole request may take to arrive. A full batch at 128 kbit/s takes 90 s. */
  requestMs: number;
}

export const TIMEOUTS: Timeouts = { stallMs: 30 * SECOND_MS, requestMs: 5 * MINUTE_MS };

export function timeoutOptions({ stallMs, requestMs }: Timeouts): FastifyHttpOptions<Server> {
  return {
    connectionTimeout: stallMs,
    requestTimeout: requestMs,
    // Node derives its limit for the headers from this one, but only as it creates the server.
    http: { requestTimeout: requestMs, connectionsCheckingInterval: SECOND_MS },
  };
}
