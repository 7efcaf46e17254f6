import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { space } from '@/components/theme';
import { TitledCard } from '@/components/TitledCard';
import { useHoldOpen } from '@/features/screenFrame/useHoldOpen';

export function RecoveryWords({
  words,
  onDone,
}: {
  words: string[];
  onDone: () => void;
}): ReactElement {
  useHoldOpen(true, 'Before you go, write the words down and tap the button under them.');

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
      <Button label="I have written them down" onPress={onDone} />
    </>
  );
}

const styles = StyleSheet.create({
  words: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
  word: { minWidth: '50%', paddingRight: space.md },
});
