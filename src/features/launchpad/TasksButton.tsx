import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { useIsWide } from '@/hooks/useIsWide';

/** A wide window shows Tasks in its sidebar instead. */
export function TasksButton(): ReactElement | null {
  if (useIsWide()) return null;
  return <Button label="Tasks" kind="soft" icon="list" onPress={() => router.navigate('/tasks')} />;
}
