import { createMemoryStore } from '../../dev/relay/memoryStore';
import { connectToPostgres } from '../../relay/postgres/postgresStore';
import { createRelay } from '../../relay/routes';
import { createScratchSchema } from './postgres';

export const describeWithPostgres = process.env.DATABASE_URL ? describe : describe.skip;

/** Runs one suite of route tests on the memory store and on PostgreSQL, each test on a new relay. */
export function onBothStores(suite) {
  describe('in memory', () => describeRelay(suite, () => ({ store: createMemoryStore() })));
  onPostgres(suite);
}

/** `dump` is SQL that the database holds before the relay first starts. */
export function onPostgres(suite, dump = '') {
  describeWithPostgres('on PostgreSQL', () =>
    describeRelay(suite, async () => {
      const schema = await createScratchSchema();
      await schema.query(dump);
      const store = await connectToPostgres(schema.url);
      return { store, schema, close: () => store.close().then(schema.drop) };
    }),
  );
}

function describeRelay(suite, openStore) {
  const relay = {
    /** Starts another relay process, as it were, on the same store. */
    restart(options?) {
      relay.server = createRelay({ store: relay.store, now: () => relay.time }, options);
    },
    async call(method, url, { token, body, from = '203.0.113.1', headers } = {}) {
      const reply = await relay.server.inject({
        method,
        url,
        body,
        remoteAddress: from,
        headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
      });
      return { status: reply.statusCode, ...reply.json() };
    },
  };
  beforeEach(async () => {
    Object.assign(relay, await openStore(), { time: Date.UTC(2027, 0, 8) });
    relay.restart();
  });
  suite(relay);
  // Declared last, so that it runs after the suite's own clean-up.
  afterEach(async () => {
    await relay.server.close();
    await relay.close?.();
  });
}
