import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { HeadingButton } from '@/components/HeadingButton';
import { RowButton } from '@/components/RowButton';
import { rowStyle } from '@/components/RowText';
import { Text } from '@/components/Text';
import { space } from '@/components/theme';
import { useApp } from '@/hooks/useApp';
import { usePages } from '@/hooks/usePages';

/** Folded, and with no count, which would read as a score. */
export function DoneTasks(): ReactElement | null {
  const hasDone = useStore(useApp().tasks, (state) => state.hasDone);
  const [isUnfolded, setIsUnfolded] = useState(false);
  if (!hasDone) return null;
  return (
    <>
      <HeadingButton
        title="Done"
        aria-label="Done tasks"
        aria-expanded={isUnfolded}
        icon={isUnfolded ? 'chevron-up' : 'chevron-down'}
        onPress={() => setIsUnfolded(!isUnfolded)}
      />
      {isUnfolded && <DoneList />}
    </>
  );
}

function DoneList(): ReactElement | null {
  const { tasks } = useApp();
  const { items, hasMore, loadMore } = usePages(tasks.done);
  if (items.length === 0) return null;
  return (
    <Card style={styles.list}>
      {items.map(({ id, title }) => (
        <View key={id} style={rowStyle}>
          <Text color="mutedText" numberOfLines={3} style={styles.title}>
            {title}
          </Text>
          <RowButton
            label="Put back"
            spokenLabel={`Put back: ${title}`}
            onPress={() => tasks.putBack(id)}
          />
        </View>
      ))}
      {hasMore && <Button label="Show more done tasks" kind="plain" onPress={loadMore} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.xs, paddingVertical: space.xs },
  title: { flex: 1 },
});
