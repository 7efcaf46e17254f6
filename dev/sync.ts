import { hex } from '@scure/base';
import type { Services } from '@/services/services';
import { createRelayClient } from '@/services/sync/relayClient';
import { addControl } from './controls';
import { MODES, STAND_IN_PORT } from './relay/modes';

const STAND_IN_ADDRESS = `http://localhost:${STAND_IN_PORT}`;
const SECRET_KEY = 'preview.syncSecret';

export function createPreviewSync(): Pick<Services, 'relay' | 'secretStore'> {
  for (const mode of MODES) {
    addControl(
      `Relay ${mode}`,
      () => void fetch(`${STAND_IN_ADDRESS}/mode/${mode}`, { method: 'POST' }),
    );
  }

  return {
    relay: createRelayClient(STAND_IN_ADDRESS),
    secretStore: {
      read() {
        const stored = localStorage.getItem(SECRET_KEY);
        return Promise.resolve(stored === null ? null : hex.decode(stored));
      },
      write: (secret) => Promise.resolve(localStorage.setItem(SECRET_KEY, hex.encode(secret))),
      clear: () => Promise.resolve(localStorage.removeItem(SECRET_KEY)),
    },
  };
}
