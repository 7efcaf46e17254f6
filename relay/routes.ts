import {
  fastify,
  LogController,
  type FastifyError,
  type FastifyInstance,
  type FastifyRequest,
  type FastifyServerOptions,
} from 'fastify';
import { z } from 'zod';
import * as protocol from '../src/domain/sync/relayProtocol';
import { limitJsonValues } from './body';
import { addressOf, proxyMatcher, bearerTokenHash } from './caller';
import { offerCode, redeemCode, visitMailbox } from './pairing';
import { limitRate, type RelayContext } from './rates';
import { pull, push } from './records';
import { reasonFor } from './refusals';
import { timeoutOptions, TIMEOUTS, type Timeouts } from './timeouts';

export interface RelayOptions {
  logger?: FastifyServerOptions['logger'];
  /** Addresses or CIDR ranges, with commas, whose `X-Forwarded-For` counts. */
  trustedProxies?: string;
  timeouts?: Timeouts;
}

const fieldsSchema = z.looseObject({});

export function createRelay(context: RelayContext, options: RelayOptions = {}): FastifyInstance {
  // Base64 makes a full batch a third larger. Requests are not logged: they name their callers.
  const server = fastify({
    ...timeoutOptions(options.timeouts ?? TIMEOUTS),
    logger: options.logger,
    trustProxy: proxyMatcher(options.trustedProxies),
    bodyLimit: 1.5 * protocol.MAX_BATCH_BYTES,
    logController: new LogController({ disableRequestLogging: true }),
  });
  limitJsonValues(server);

  async function groupIdOf(request: FastifyRequest): Promise<string> {
    const groupId = bearerTokenHash(request);
    await limitRate(context, 'requestsByGroup', groupId);
    return groupId;
  }

  async function takePush(request: FastifyRequest, body: unknown): Promise<{ cursor: string }> {
    return push(
      context,
      await groupIdOf(request),
      addressOf(request),
      protocol.pushSchema.parse(body),
    );
  }

  server.get('/health', async () => {
    await context.store.ping();
    return { ok: true };
  });

  server.get('/records', async (request) =>
    pull(context, await groupIdOf(request), protocol.pullQuerySchema.parse(request.query).cursor),
  );

  server.post('/records', (request) => takePush(request, request.body));

  server.put<{ Params: { id: string } }>('/records/:id', (request) => {
    const { cursor, blob } = fieldsSchema.parse(request.body);
    return takePush(request, { cursor, records: [{ id: request.params.id, blob }] });
  });

  server.post('/pair', (request) =>
    offerCode(context, addressOf(request), protocol.offerSchema.parse(request.body).hostKeyHash),
  );

  server.post('/pair/redeem', (request) => {
    const { code, guestKey } = protocol.redeemSchema.parse(request.body);
    return redeemCode(context, addressOf(request), code, guestKey);
  });

  server.post('/pair/mailbox', (request) =>
    visitMailbox(context, bearerTokenHash(request), protocol.mailSchema.parse(request.body)),
  );

  server.setErrorHandler((error: FastifyError, request, reply) => {
    const reason = reasonFor(error);
    // The message alone, since a database error's details can quote the row.
    if (reason === 'unavailable') request.log.error({ code: error.code }, error.message);
    return reply.status(protocol.REFUSAL_STATUS[reason]).send({ error: reason });
  });

  return server;
}
