import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Chip } from '@/components/Chip';
import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { PINNED_TEXT_SCALE } from '@/components/theme';

type HeaderButtonProps = ComponentProps<typeof Chip> & { icon: IconName };

/** A chip, or only its icon once large text would give the chip a row of its own. */
export function HeaderButton(props: HeaderButtonProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  if (fontScale <= PINNED_TEXT_SCALE) return <Chip {...props} />;
  return <IconButton {...props} label={props.spokenLabel ?? props.label} />;
}
