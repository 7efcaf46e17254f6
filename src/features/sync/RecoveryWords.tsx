import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { FieldMessage } from '@/components/FieldMessage';
import { Text } from '@/components/Text';
import { space } from '@/components/theme';
import { Topic } from '@/components/Topic';

export function RecoveryWords({
  words,
  onDone,
}: {
  words: string[];
  onDone: () => void;
}): ReactElement {
  const [hasTriedToLeave, setHasTriedToLeave] = useState(false);
  usePreventRemove(true, () => setHasTriedToLeave(true));

  return (
    <>
      {hasTriedToLeave && (
        <FieldMessage message="Before you go, write these down and tap the button under them." />
      )}
      <Topic title="Your recovery words">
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
      </Topic>
      <Button label="I have written them down" onPress={onDone} />
    </>
  );
}

const styles = StyleSheet.create({
  words: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
  word: { minWidth: '50%', paddingRight: space.md },
});
