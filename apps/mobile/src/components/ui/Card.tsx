import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles, radius, shadow, spacing } from '@/src/theme';

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[useStyles().card, style]} />;
}

/** A card whose children are rows, with a divider between them. */
export function ListCard({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.list}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radius.lg,
    borderWidth: 1,
    gap: spacing.md,
    padding: spacing.lg,
    ...shadow.card,
  },
  divider: { backgroundColor: colors.border, height: 1 },
  list: { gap: 0, paddingVertical: 0 },
}));
