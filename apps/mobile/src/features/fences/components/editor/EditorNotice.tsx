import { MIN_FENCE_ACRES } from '@roamwell/domain/fences';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/src/components/feedback/Banner';
import { Text } from '@/src/components/ui/Text';
import { createThemedStyles, radius, shadow, spacing } from '@/src/theme';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { FenceViolation } from '../../hooks/useFenceForm';
import type { DraftStore } from '../../stores/draftStore';

type Props = { draft: DraftStore; violation: FenceViolation | undefined };

/** The next step, or why the fence cannot be saved. Touches pass through to the handles and map. */
export function EditorNotice({ draft, violation }: Props): ReactElement {
  const { t } = useTranslation('fences', { keyPrefix: 'editor' });
  const styles = useStyles();
  const isTooSmall = useStore(
    draft,
    ({ signedAreaAcres }) => Math.abs(signedAreaAcres) < MIN_FENCE_ACRES,
  );
  const hintKey = useStore(draft, ({ polygon, heldIndex }) => {
    if (heldIndex !== null) return 'release';
    if (polygon.length === 0) return 'firstCorner';
    return polygon.length < 3 ? 'moreCorners' : 'adjust';
  });
  useAnnouncement(violation?.message);
  return (
    <View style={styles.layer}>
      {violation ? (
        <Banner
          icon="alert-circle-outline"
          message={
            violation.code === 'invalidSize' && isTooSmall ? t('beaconSuggestion') : undefined
          }
          style={shadow.floating}
          title={violation.message}
          tone="error"
        />
      ) : (
        <View style={styles.hint}>
          <Text isCentered variant="label">
            {t(`hints.${hintKey}`)}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hint: {
    alignSelf: 'center',
    backgroundColor: colors.surface,
    borderRadius: radius.xl,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    ...shadow.floating,
  },
  layer: {
    left: spacing.md,
    pointerEvents: 'none',
    position: 'absolute',
    right: spacing.md,
    top: spacing.md,
  },
}));
