import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { rowStyle, RowText } from './RowText';
import { Tappable } from './Tappable';

interface RadioRowProps {
  label: string;
  detail?: string;
  checked: boolean;
  onPress: () => unknown;
}

export function RadioRow({ label, detail, checked, onPress }: RadioRowProps): ReactElement {
  return (
    <Tappable
      role="radio"
      aria-label={label}
      aria-checked={checked}
      accessibilityHint={detail}
      onPress={onPress}
      style={rowStyle}
    >
      <Icon
        name={checked ? 'radio-button-on' : 'radio-button-off'}
        color={checked ? 'accentText' : 'mutedText'}
      />
      <RowText label={label} detail={detail} />
    </Tappable>
  );
}
