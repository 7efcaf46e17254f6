import { useEffect } from 'react';

/** The library hears keys only while its hidden view has the focus, which it takes when it starts. */
export const hardwareKeys = {
  listener: null,
  isListening: false,
  timesFocusTaken: 0,
  emit: (key) => hardwareKeys.isListening && hardwareKeys.listener(key),
};

function startListening() {
  hardwareKeys.isListening = true;
  hardwareKeys.timesFocusTaken += 1;
}

export function useKeyEventListener(listener) {
  useEffect(() => {
    hardwareKeys.listener = listener;
    return () => void (hardwareKeys.isListening = false);
  }, [listener]);
  return { startListening };
}
