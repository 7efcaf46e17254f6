import { createMemoryStore } from './memoryStore';
import { STAND_IN_PORT } from './modes';
import { createStandInRelay } from './standIn';

void createStandInRelay({ store: createMemoryStore(), now: Date.now })
  .listen({ host: 'localhost', port: STAND_IN_PORT })
  .then((address) => console.log(`The stand-in relay is at ${address}`));
