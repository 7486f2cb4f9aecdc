import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius } from '@/src/theme';

import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

type Props = Omit<ListRowProps, 'trailing' | 'onPress'> & {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
};

/** The whole row is the switch, so its track is drawn instead of nesting a second control. */
export function SwitchRow({ value, onChange, isDisabled, ...row }: Props): ReactElement {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <Touchable
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      role="switch"
    >
      <ListRow {...row} trailing={track} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  thumb: { backgroundColor: colors.surface, borderRadius: radius.full, height: 24, width: 24 },
  track: {
    backgroundColor: colors.controlBorder,
    borderRadius: radius.full,
    padding: 3,
    width: 50,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
}));
