import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SheetFrame } from '@/features/screenFrame/SheetFrame';
import { underTitle } from '@/features/screenFrame/TitleRow';
import { NewTaskField } from './NewTaskField';
import { TaskList } from './TaskList';

export function TaskListSheet({ autoFocus }: { autoFocus?: boolean }): ReactElement {
  const [addedCount, setAddedCount] = useState(0);
  return (
    <SheetFrame title="Tasks">
      <View style={underTitle}>
        <NewTaskField autoFocus={autoFocus} onAdding={() => setAddedCount(addedCount + 1)} />
      </View>
      <TaskList addedCount={addedCount} onPutInFront={router.back} />
    </SheetFrame>
  );
}
