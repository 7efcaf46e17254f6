import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { spreadStyle } from './RowText';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { space } from './theme';

type HeadingButtonProps = ComponentProps<typeof Tappable> & { title: string; icon: IconName };

/** A section's title that opens something. */
export function HeadingButton({ title, icon, ...button }: HeadingButtonProps): ReactElement {
  return (
    <Tappable style={styles.heading} {...button}>
      <Text variant="overline" color="mutedText">
        {title}
      </Text>
      <Icon name={icon} size={18} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  heading: { ...spreadStyle, flexWrap: 'nowrap', paddingHorizontal: space.sm },
});
