import { useEffect, type ReactElement } from 'react';
import { useApp } from '@/hooks/useApp';
import { Text } from './Text';

interface FieldMessageProps {
  message?: string | null;
  centered?: boolean;
}

/** Says what to change about something typed, on screen and to the screen reader. */
export function FieldMessage({ message, centered }: FieldMessageProps): ReactElement | null {
  const { display } = useApp().services;

  useEffect(() => {
    if (message) display.announce(message);
  }, [display, message]);

  if (!message) return null;
  return (
    <Text variant="caption" color="accentText" centered={centered}>
      {message}
    </Text>
  );
}
