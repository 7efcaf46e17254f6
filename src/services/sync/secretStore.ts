import { hex } from '@scure/base';
import * as SecureStore from 'expo-secure-store';

/** Holds the sync secret, for this device only. */
export interface SecretStore {
  read(): Promise<Uint8Array | null>;
  write(secret: Uint8Array): Promise<void>;
  clear(): Promise<void>;
}

const KEY = 'sync-secret';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const phoneSecretStore: SecretStore = {
  async read() {
    const stored = await SecureStore.getItemAsync(KEY, OPTIONS);
    return stored === null ? null : hex.decode(stored);
  },
  write: (secret) => SecureStore.setItemAsync(KEY, hex.encode(secret), OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
