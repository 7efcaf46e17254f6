import type { StoreApi } from 'zustand';

/** What `useStore` needs. A store is changed only through its own actions. */
export type Readable<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;
