import type { Dog } from '@roamwell/contracts/dogs';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { Touchable } from '@/src/components/ui/Touchable';
import { CollarSyncNotice } from '@/src/features/dogs/components/CollarSyncNotice';
import { DogAvatar } from '@/src/features/dogs/components/DogAvatar';
import { PauseNotice } from '@/src/features/dogs/components/PauseNotice';
import { useDog } from '@/src/features/dogs/hooks/useDogs';
import { createThemedStyles, radius, spacing } from '@/src/theme';

import { DogDistance } from './DogDistance';
import { DogStateChip } from './DogStateChip';
import { DogVitals } from './DogVitals';

/** The drawing is most of a row's elements, and no fix changes it. */
const RowAvatar = memo(function RowAvatar(dog: Pick<Dog, 'id' | 'photoUrl'>) {
  return <DogAvatar dog={dog} size={44} />;
});

type Props = {
  dogId: string;
  isSelected: boolean;
  /** True when the map already follows this dog, so that a press opens its details. */
  isFollowed: boolean;
  onSelect: (dogId: string) => void;
};

export const DogRow = memo(function DogRow({
  dogId,
  isSelected,
  isFollowed,
  onSelect,
}: Props): ReactElement | null {
  const { t } = useTranslation('liveMap');
  const styles = useStyles();
  const dog = useDog(dogId);
  if (!dog) return null;

  const { lastFix } = dog.status;
  const openDetail = (): void => router.push(`/dogs/${dogId}`);
  return (
    <View style={styles.row} testID="dog-row">
      <View style={[styles.card, isSelected && styles.selectedCard]}>
        <Touchable onPress={isFollowed ? openDetail : () => onSelect(dogId)} style={styles.summary}>
          <RowAvatar id={dogId} photoUrl={dog.photoUrl} />
          <View style={styles.lines}>
            <View style={styles.title}>
              <Text numberOfLines={1} style={styles.name} variant="heading">
                {dog.name}
              </Text>
              <DogStateChip dog={dog} />
            </View>
            <DogVitals dog={dog} />
            {lastFix && <DogDistance fix={lastFix} />}
          </View>
        </Touchable>
        <Touchable
          aria-label={t('sheet.openDetail', { name: dog.name })}
          onPress={openDetail}
          style={[styles.detailButton, !lastFix && styles.centeredButton]}
        >
          <Icon name="chevron-forward" />
        </Touchable>
      </View>
      <CollarSyncNotice dog={dog} />
      <PauseNotice dog={dog} />
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: { borderColor: colors.border, borderRadius: radius.lg, borderWidth: 1 },
  centeredButton: { bottom: 0, top: 0 },
  detailButton: { alignItems: 'center', justifyContent: 'center', position: 'absolute', right: 0 },
  lines: { flex: 1, gap: 3, justifyContent: 'center' },
  name: { maxWidth: '100%' },
  row: { gap: spacing.xs },
  selectedCard: { backgroundColor: colors.surfaceMuted, borderColor: colors.primary },
  summary: { flexDirection: 'row', gap: 10, padding: 10 },
  title: {
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingRight: spacing.xl,
    rowGap: 2,
  },
}));
