import type { FastifyInstance } from 'fastify';
import { SECOND_MS } from '../src/domain/time/time';

/** How long requests under way have to finish. A device sends again whatever is cut off. */
const GRACE_MS = 5 * SECOND_MS;

/** Container runtimes kill a process ten seconds after asking it to stop. */
const DEADLINE_MS = 8 * SECOND_MS;

export function shutDownOnSignals(server: FastifyInstance): void {
  function shutDown(): void {
    server.log.info('Shutting down');
    setTimeout(() => server.server.closeAllConnections(), GRACE_MS).unref();
    setTimeout(() => {
      server.log.error('Exiting with database work unfinished');
      process.exit(1);
    }, DEADLINE_MS).unref();
    void server.close();
  }

  // Not `once`: under npm, a signal to the process group arrives twice.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, shutDown);
}
