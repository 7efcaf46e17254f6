import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { NewTaskField } from '@/features/tasks/NewTaskField';
import { useSetting } from '@/hooks/useSetting';

/** The Launchpad while there is no open task. */
export function FirstTask(): ReactElement {
  // The keyboard opens by itself only for a newcomer. Later it would cover "Marked as done · Undo".
  const isNewcomer = useSetting('lastLengthMin') === null;
  return (
    <>
      <Card>
        <NewTaskField label="What's one thing?" labelVariant="lead" autoFocus={isNewcomer} />
      </Card>
      <View style={styles.welcome}>
        <EmptyState
          icon="leaf-outline"
          title="One task, one length"
          detail="Stop early or run over. Both are fine."
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ welcome: { flexGrow: 1, justifyContent: 'center' } });
