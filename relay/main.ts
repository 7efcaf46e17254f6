import { z } from 'zod';
import { HOUR_MS, MINUTE_MS } from '../src/domain/time/time';
import { logCounts } from './counts';
import { connectToPostgres } from './postgres/postgresStore';
import { createRelay } from './routes';
import { shutDownOnSignals } from './shutdown';

const NO_DATABASE =
  'Set it to the address of a PostgreSQL database, such as postgres://user@host/leeway.';

const environmentSchema = z.object({
  DATABASE_URL: z.string(NO_DATABASE).min(1, NO_DATABASE),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(8787),
  TRUSTED_PROXIES: z.string().optional(),
});

async function serve(): Promise<void> {
  const { DATABASE_URL, HOST, PORT, TRUSTED_PROXIES } = environmentSchema.parse(process.env);
  const store = await connectToPostgres(DATABASE_URL);
  const server = createRelay(
    { store, now: Date.now },
    { logger: true, trustedProxies: TRUSTED_PROXIES },
  );

  // An expired code is kept for an hour, so that its user hears "expired" and not "wrong".
  const sweeper = setInterval(() => {
    store.sweep(Date.now() - HOUR_MS).catch((error: unknown) => server.log.warn(String(error)));
  }, 10 * MINUTE_MS);
  server.addHook('onClose', async () => {
    clearInterval(sweeper);
    await store.close();
  });
  logCounts(server);
  shutDownOnSignals(server);

  await server.listen({ host: HOST, port: PORT });
}

function describe(error: unknown): string {
  if (error instanceof z.ZodError)
    return error.issues.map(({ path, message }) => `${path.join()}: ${message}`).join('\n');
  return String(error instanceof AggregateError ? error.errors[0] : error);
}

serve().catch((error: unknown) => {
  console.error(`The relay did not start. ${describe(error)}`);
  process.exit(1);
});
