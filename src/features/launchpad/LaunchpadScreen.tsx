import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { CountdownsButton } from '@/features/countdowns/CountdownsButton';
import { BareTabFrame } from '@/features/screenFrame/TabFrame';
import { useApp } from '@/hooks/useApp';
import { useLiveBlock } from '@/hooks/useLiveBlock';
import { LaunchpadBlock } from './LaunchpadBlock';
import { FirstTask } from './FirstTask';
import { StartForm } from './StartForm';

export function LaunchpadScreen(): ReactElement {
  return (
    <BareTabFrame title="Now" action={<CountdownsButton />}>
      <Content />
    </BareTabFrame>
  );
}

function Content(): ReactElement {
  const task = useStore(useApp().tasks, (state) => state.open[0]);
  const live = useLiveBlock();
  if (live) return <LaunchpadBlock block={live} />;
  return task ? <StartForm task={task} /> : <FirstTask />;
}
