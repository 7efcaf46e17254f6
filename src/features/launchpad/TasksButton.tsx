import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';

export function TasksButton(): ReactElement {
  return <Button label="Tasks" kind="soft" icon="list" onPress={() => router.navigate('/tasks')} />;
}
