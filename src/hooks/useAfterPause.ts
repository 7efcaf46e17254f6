import { useEffect, useState } from 'react';
import { runAfter } from '@/services/device/clock';
import { useApp } from './useApp';

const PAUSE_MS = 500;

/** Follows `value` once it has stopped changing, for work that is too slow for each keystroke. */
export function useAfterPause<T>(value: T): T {
  const { clock } = useApp().services;
  const [paused, setPaused] = useState(value);
  useEffect(() => runAfter(clock, PAUSE_MS, () => setPaused(value)), [clock, value]);
  return paused;
}
