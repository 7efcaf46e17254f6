import { useStore } from 'zustand';
import type { LiveBlock } from '@/domain/block/block';
import { useApp } from './useApp';

export function useLiveBlock(): LiveBlock | null {
  return useStore(useApp().block, (state) => state.live);
}
