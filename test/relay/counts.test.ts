import { setTimeout as sleep } from 'node:timers/promises';
import { createMemoryStore } from '../../dev/relay/memoryStore';
import { logCounts } from '../../relay/counts';
import { createRelay } from '../../relay/routes';

let lines;
let server;
let store;

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  lines = [];
  store = createMemoryStore();
  const stream = { write: (line) => lines.push(JSON.parse(line)) };
  server = createRelay({ store, now: Date.now }, { logger: { stream } });
  logCounts(server);
});

afterEach(async () => {
  await server.close();
  jest.useRealTimers();
});

test("a minute's line counts the requests, and the refusals by reason", async () => {
  for (const url of ['/health', '/records', '/records']) await server.inject(url);
  await server.inject({ method: 'POST', url: '/pair', body: {} });

  jest.advanceTimersByTime(60_000);

  expect(lines).toMatchObject([{ requests: 4, refusals: { unauthorized: 2, badRequest: 1 } }]);
});

test('it gives the slowest answer', async () => {
  for (const delayMs of [0, 200, 0]) {
    store.ping = () => sleep(delayMs);
    await server.inject('/health');
  }

  jest.advanceTimersByTime(60_000);

  expect(lines[0].slowestMs).toBeGreaterThan(100);
});

test('each line starts from zero', async () => {
  await server.inject('/health');

  jest.advanceTimersByTime(120_000);

  expect(lines).toMatchObject([{ requests: 1 }, { requests: 0 }]);
});
