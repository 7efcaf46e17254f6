import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { corner, space } from './theme';
import { createStylesHook } from './useColors';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  detail: string;
}

export function EmptyState({ icon, title, detail }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      <View style={styles.badge}>
        <Icon name={icon} color="accentText" size={26} />
      </View>
      <Text variant="heading" centered>
        {title}
      </Text>
      <Text color="mutedText" centered>
        {detail}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  empty: {
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xxl,
    paddingHorizontal: space.lg,
  },
  badge: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
    borderRadius: corner.xl,
    backgroundColor: colors.accentSoft,
  },
}));
