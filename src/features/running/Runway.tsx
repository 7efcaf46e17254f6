import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { space } from '@/components/theme';
import type { LiveBlock } from '@/domain/block/block';
import { Body } from '@/features/screenFrame/Body';
import { Footer } from '@/features/screenFrame/Footer';
import { useApp } from '@/hooks/useApp';
import { useIsShort } from '@/hooks/useIsShort';
import { useScreenShortcut } from '@/hooks/useShortcut';

export function Runway({ block }: { block: LiveBlock }): ReactElement {
  const { ready, leaveRunway } = useApp().block;
  const isShort = useIsShort();
  useScreenShortcut('start', ready);
  return (
    <>
      <Body style={styles.body}>
        {block.firstMove !== null && (
          <Text variant="heading" centered numberOfLines={isShort ? 1 : 3}>
            {block.taskTitle}
          </Text>
        )}
        <Text variant="overline" color="mutedText" centered>
          {block.firstMove ? 'First move' : 'One thing'}
        </Text>
        <Text role="heading" variant="title" centered maxFontSizeMultiplier={1.5}>
          {block.firstMove ?? block.taskTitle}
        </Text>
        <Text color="mutedText" centered>
          Take as long as you like. Nothing is being timed.
        </Text>
      </Body>
      <Footer>
        <Button label="Ready" onPress={ready} />
        <Button label="Not now" kind="plain" onPress={leaveRunway} />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.xl },
});
