import { MIN_FENCE_ACRES } from '@roamwell/domain/fences';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/src/components/feedback/Banner';
import { Button } from '@/src/components/ui/Button';
import { Text } from '@/src/components/ui/Text';
import { createThemedStyles, radius, shadow, spacing } from '@/src/theme';

import type { FenceViolation } from '../../hooks/useFenceForm';
import type { DraftStore } from '../../stores/draftStore';

const ACTION_WIDTH = '26%';

type Props = { draft: DraftStore; violation: FenceViolation | undefined };

/** The next step, or why the fence cannot be saved. Touches on the text pass through to the map. */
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
  const suggestsBeacon = violation?.code === 'invalidSize' && isTooSmall;
  return (
    <View style={styles.layer}>
      <View style={styles.message}>
        {violation ? (
          <Banner
            icon="alert-circle-outline"
            message={suggestsBeacon ? t('beaconSuggestion') : undefined}
            style={[shadow.floating, suggestsBeacon && styles.bannerWithAction]}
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
      {suggestsBeacon && (
        <Button
          isCompact
          label={t('openBeacons')}
          onPress={() => router.navigate('/beacons')}
          style={styles.action}
          variant="plain"
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  action: {
    bottom: 0,
    paddingHorizontal: spacing.xs,
    position: 'absolute',
    right: spacing.xs,
    top: 0,
    width: ACTION_WIDTH,
  },
  bannerWithAction: { paddingRight: ACTION_WIDTH },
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
    pointerEvents: 'box-none',
    position: 'absolute',
    right: spacing.md,
    top: spacing.md,
  },
  message: { pointerEvents: 'none' },
}));
