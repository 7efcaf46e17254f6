import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { PagedList } from '@/state/stores/pagedList';

interface Pages<T> {
  items: T[];
  /** False until the first page is in, so that an empty state never flashes by. */
  isEmpty: boolean;
  hasMore: boolean;
  loadMore: () => void;
}

export function usePages<T>(list: PagedList<T>): Pages<T> {
  const { items, hasMore } = useStore(list);
  useEffect(() => {
    if (list.getState().items.length === 0) void list.loadMore();
  }, [list]);
  return {
    items,
    isEmpty: items.length === 0 && !hasMore,
    hasMore,
    loadMore: () => void list.loadMore(),
  };
}
