import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useColorScheme } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Text } from '@/components/Text';
import { COLORS, column, space } from '@/components/theme';
import { SchemeContext } from '@/components/useColors';
import { NewerDatabaseError } from '@/data/database';

interface CannotOpenProps {
  error: unknown;
  retry: () => unknown;
}

export function CannotOpen({ error, retry }: CannotOpenProps): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <SchemeContext value={scheme}>
      <ScrollView
        style={{ backgroundColor: COLORS[scheme].background }}
        contentContainerStyle={styles.content}
      >
        {error instanceof NewerDatabaseError ? (
          <EmptyState
            icon="arrow-up-circle-outline"
            title="Update Leeway to carry on"
            detail="Your archive was saved by a newer version of Leeway. It is untouched, and will open once you update."
          />
        ) : (
          <>
            <EmptyState
              icon="leaf-outline"
              title="Leeway could not open just now"
              detail="Your archive has not been changed."
            />
            <Button label="Try again" onPress={retry} />
            <Text variant="caption" color="mutedText" centered>
              {error instanceof Error ? error.message : String(error)}
            </Text>
          </>
        )}
      </ScrollView>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  content: { ...column, flexGrow: 1, justifyContent: 'center', gap: space.lg, padding: space.xl },
});
