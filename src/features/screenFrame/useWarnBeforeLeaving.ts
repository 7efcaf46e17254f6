import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useApp } from '@/hooks/useApp';

/** For a form that is filled in and not sent. The first try at leaving says so, and the second leaves. */
export function useWarnBeforeLeaving(typed: string, warning: string): void {
  const { notices } = useApp();
  const [warnedAbout, setWarnedAbout] = useState('');
  const message = `${warning} Close again to leave without it.`;
  usePreventRemove(typed.trim() !== '' && typed !== warnedAbout, () => {
    notices.tell(message);
    setWarnedAbout(typed);
  });
  useEffect(() => () => notices.withdraw(message), [notices, message, typed]);
}
