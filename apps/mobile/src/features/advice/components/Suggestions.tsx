import { type PlanKind, planKindSchema } from '@roamwell/contracts/advice';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { ListCard } from '@/src/components/ui/Card';
import { ListRow } from '@/src/components/ui/ListRow';
import { spacing } from '@/src/theme';

import { PLAN_APPEARANCES } from '../utils/planAppearances';

type Props = { onSelect: (planKind: PlanKind) => void };

export function SuggestionRows({ onSelect }: Props): ReactElement {
  const { t } = useTranslation('advice');
  return (
    <ListCard>
      {planKindSchema.options.map((kind) => (
        <ListRow
          key={kind}
          onPress={() => onSelect(kind)}
          subtitle={t(`kinds.${kind}.subtitle`)}
          title={t(`kinds.${kind}.title`)}
          {...PLAN_APPEARANCES[kind]}
        />
      ))}
    </ListCard>
  );
}

/** The one-line form of `SuggestionRows`, for a chat that has messages. */
export function SuggestionButtons({ onSelect }: Props): ReactElement {
  const { t } = useTranslation('advice');
  return (
    <ScrollView
      contentContainerStyle={styles.buttons}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
    >
      {planKindSchema.options.map((kind) => (
        <Button
          isCompact
          key={kind}
          label={t(`kinds.${kind}.title`)}
          onPress={() => onSelect(kind)}
          style={styles.button}
          variant="secondary"
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
  buttons: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  scroller: { marginHorizontal: -spacing.lg },
});
