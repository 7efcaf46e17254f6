import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { FittedRing } from '@/components/FittedRing';
import { Text } from '@/components/Text';
import { PINNED_TEXT_SCALE, space } from '@/components/theme';
import type { LiveBlock } from '@/domain/block/block';
import { Body } from '@/features/screenFrame/Body';
import { Footer } from '@/features/screenFrame/Footer';
import { useApp } from '@/hooks/useApp';
import { ElapsedTime } from './ElapsedTime';
import { EmptyingRing } from './EmptyingRing';
import { PromptSpace } from './PromptSpace';
import { TimeOfDay } from './TimeOfDay';

const RING_SIZE = 270;

export function Running({ block }: { block: LiveBlock }): ReactElement {
  const { stop } = useApp().block;
  return (
    <>
      <Body style={styles.body}>
        <View>
          <Text
            maxFontSizeMultiplier={PINNED_TEXT_SCALE}
            role="heading"
            variant="heading"
            centered
            numberOfLines={2}
          >
            {block.taskTitle}
          </Text>
          {block.firstMove !== null && (
            <Text
              maxFontSizeMultiplier={PINNED_TEXT_SCALE}
              variant="caption"
              color="mutedText"
              centered
              numberOfLines={2}
            >
              {block.firstMove}
            </Text>
          )}
        </View>
        <FittedRing
          fullSize={RING_SIZE}
          ring={(size) => <EmptyingRing block={block} size={size} />}
          inside={(size) => <ElapsedTime block={block} ringSize={size} />}
        />
        <TimeOfDay block={block} />
        <PromptSpace block={block} />
      </Body>
      <Footer withoutSilence>
        <Button
          label="Stop"
          kind="soft"
          icon="stop"
          disabled={block.state === 'stopping'}
          onPress={stop}
          style={styles.stop}
        />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, justifyContent: 'center', gap: space.sm, paddingBottom: 0 },
  stop: { minWidth: 148, alignSelf: 'center' },
});
