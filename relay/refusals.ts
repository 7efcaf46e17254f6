import type { FastifyError } from 'fastify';
import { z } from 'zod';
import { RelayRefusal, type RefusalReason } from '../src/domain/sync/relayProtocol';

/** What the caller is told when its request ends in `error`. */
export function reasonFor(error: FastifyError): RefusalReason {
  if (error instanceof RelayRefusal) return error.reason;
  if (error instanceof z.ZodError)
    return error.issues.some(({ code }) => code === 'too_big') ? 'tooLarge' : 'badRequest';
  const status = error.statusCode ?? 500;
  if (status === 413) return 'tooLarge';
  return status < 500 ? 'badRequest' : 'unavailable';
}
