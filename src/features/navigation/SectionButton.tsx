import type { ReactElement } from 'react';
import { Platform, type StyleProp, type TextProps, type ViewStyle } from 'react-native';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { showSection, type AppSection } from './sections';

interface SectionButtonProps {
  section: AppSection;
  isOpen: boolean;
  style: StyleProp<ViewStyle>;
  labelProps?: TextProps;
}

export function SectionButton({
  section,
  isOpen,
  style,
  labelProps,
}: SectionButtonProps): ReactElement {
  const color = isOpen ? 'accentText' : 'mutedText';
  return (
    <Tappable
      // VoiceOver does not announce the role "tab".
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-label={section.title}
      aria-selected={isOpen}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={section.title}
      onPress={() => showSection(section.path)}
      style={style}
    >
      <Icon name={isOpen ? section.openIcon : section.icon} color={color} size={24} />
      <Text variant="label" color={color} {...labelProps}>
        {section.title}
      </Text>
    </Tappable>
  );
}
