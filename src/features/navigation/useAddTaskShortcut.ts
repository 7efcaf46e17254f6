import { router } from 'expo-router';
import { useEffect } from 'react';
import { useApp } from '@/hooks/useApp';

export function useAddTaskShortcut(): void {
  const { addTaskShortcut } = useApp().services;

  useEffect(
    () => addTaskShortcut?.subscribe(() => router.navigate('/add-task')),
    [addTaskShortcut],
  );
}
