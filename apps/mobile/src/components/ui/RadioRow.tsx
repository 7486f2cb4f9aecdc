import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

type Props = Omit<ListRowProps, 'trailing' | 'onPress'> & {
  isSelected: boolean;
  onSelect: () => void;
  isDisabled?: boolean;
};

/** One choice of a list whose labels are too many or too long for a `ChoiceGroup`. */
export function RadioRow({ isSelected, onSelect, isDisabled, ...row }: Props): ReactElement {
  const indicator = isSelected ? (
    <Icon name="checkmark-circle" size={24} tone="primary" />
  ) : (
    <Icon name="ellipse-outline" size={24} />
  );
  return (
    <Touchable
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect()}
      role="radio"
    >
      <ListRow {...row} trailing={indicator} />
    </Touchable>
  );
}
