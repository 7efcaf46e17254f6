import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { space } from '@/components/theme';
import { TitledCard } from '@/components/TitledCard';
import { SECRET_BYTES, toRecoveryWords } from '@/domain/sync/recoveryWords';
import { useHoldOpen } from '@/features/screenFrame/useHoldOpen';
import { useApp } from '@/hooks/useApp';

/** Sync is turned on only once its words are confirmed, since they can never be shown again. */
export function RecoveryWords({ onDone }: { onDone: () => void }): ReactElement {
  const { services, sync } = useApp();
  const [secret] = useState(() => services.randomBytes(SECRET_BYTES));
  const words = toRecoveryWords(secret);
  useHoldOpen(true, 'Sync is not on yet. Tap “I have written them down”, or Cancel.');

  async function confirm(): Promise<void> {
    if (await sync.join(secret)) onDone();
  }

  return (
    <>
      <TitledCard title="Your recovery words">
        <Text color="mutedText">
          They are shown only this once. They bring your archive back if you lose your devices, and
          anyone who has them can read it.
        </Text>
        <View style={styles.words}>
          {words.map((word, index) => (
            <Text key={index} variant="heading" style={styles.word}>
              {`${index + 1}. ${word}`}
            </Text>
          ))}
        </View>
      </TitledCard>
      <Button label="I have written them down" onPress={confirm} />
      <Button label="Cancel" kind="plain" onPress={onDone} />
    </>
  );
}

const styles = StyleSheet.create({
  words: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
  word: { minWidth: '50%', paddingRight: space.md },
});
