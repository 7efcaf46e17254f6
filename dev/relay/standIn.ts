import { setTimeout as sleep } from 'node:timers/promises';
import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { RelayRefusal } from '@/domain/sync/relayProtocol';
import type { RelayContext } from '../../relay/rates';
import { createRelay } from '../../relay/routes';
import { MODES } from './modes';

const SLOW_MS = 3000;

const switchSchema = z.object({ mode: z.enum(MODES) });

/** The real routes, and `POST /mode/:mode` to make them slow, break or refuse. */
export function createStandInRelay(context: RelayContext): FastifyInstance {
  const server = createRelay(context);
  let current: z.infer<typeof switchSchema> = { mode: 'working' };

  void server.register(cors, { origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/ });
  server.post('/mode/:mode', (request) => (current = switchSchema.parse(request.params)));
  server.addHook('preHandler', async (request) => {
    if (request.url.startsWith('/mode/')) return;
    if (current.mode === 'slow') await sleep(SLOW_MS);
    if (current.mode === 'down') throw new RelayRefusal('unavailable');
    if (current.mode === '429') throw new RelayRefusal('tooManyRequests');
  });
  return server;
}
