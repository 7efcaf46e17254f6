import type { ReactElement } from 'react';
import { Icon, type IconName } from './Icon';
import { rowStyle, RowText } from './RowText';
import { Tappable } from './Tappable';

interface LinkRowProps {
  label: string;
  detail?: string;
  icon: IconName;
  onPress: () => unknown;
}

export function LinkRow({ label, detail, icon, onPress }: LinkRowProps): ReactElement {
  return (
    <Tappable aria-label={label} accessibilityHint={detail} onPress={onPress} style={rowStyle}>
      <Icon name={icon} color="accentText" />
      <RowText label={label} detail={detail} maxLabelLines={2} />
      <Icon name="chevron-forward" color="mutedText" size={18} />
    </Tappable>
  );
}
