import { useEffect } from 'react';
import { Emitter } from './emitter';

export const hardwareKeys = new Emitter();

export function useKeyEventListener(listener, { listenOnMount }) {
  useEffect(
    () => (listenOnMount ? hardwareKeys.subscribe(listener) : undefined),
    [listener, listenOnMount],
  );
}
