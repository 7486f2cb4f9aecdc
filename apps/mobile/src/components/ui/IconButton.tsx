import type { ReactElement } from 'react';

import { createThemedStyles, radius, shadow, useColors } from '@/src/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Adds a raised background, for use above a map. */
  isFloating?: boolean;
  isHighlighted?: boolean;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  isFloating,
  isHighlighted,
  isDisabled,
}: Props): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isFloating && styles.floating, isHighlighted && styles.highlighted]}
    >
      <Icon color={isHighlighted ? colors.onPrimary : colors.text} name={icon} size={23} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignItems: 'center', borderRadius: radius.full, justifyContent: 'center' },
  floating: { backgroundColor: colors.surface, ...shadow.floating },
  highlighted: { backgroundColor: colors.primary },
}));
