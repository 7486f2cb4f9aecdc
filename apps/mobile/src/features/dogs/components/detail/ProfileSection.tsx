import type { Dog } from '@roamwell/contracts/dogs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/src/components/ui/Text';
import { useAccount, useHousehold } from '@/src/features/household/hooks/useAccount';
import { createThemedStyles, radius, spacing } from '@/src/theme';
import { formatWeight } from '@/src/utils/formatUnits';

import { formatAge } from '../../utils/formatAge';
import { DogAvatar } from '../DogAvatar';

type Props = { dog: Dog };

export function ProfileSection({ dog }: Props): ReactElement {
  const { t } = useTranslation('dogs');
  const styles = useStyles();
  const { units } = useAccount().user;
  const { timeZone } = useHousehold(dog.householdId);
  const attributes = [
    { label: t('detail.age'), value: formatAge(dog.birthDate, timeZone) },
    { label: t('detail.sex'), value: t(`sex.${dog.sex}`) },
    { label: t('detail.weight'), value: formatWeight(dog.weightKg, units) },
  ];
  return (
    <>
      <View style={styles.identity}>
        <DogAvatar dog={dog} size={84} />
        <View style={styles.names}>
          <Text role="heading" variant="title">
            {dog.name}
          </Text>
          {!!dog.breed && <Text isSecondary>{dog.breed}</Text>}
        </View>
      </View>
      <View style={styles.attributes}>
        {attributes.map(({ label, value }) => (
          <View accessible key={label} style={styles.attribute}>
            <Text isSecondary variant="micro">
              {label}
            </Text>
            <Text variant="strong">{value}</Text>
          </View>
        ))}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  attribute: {
    alignItems: 'center',
    backgroundColor: colors.surfaceMuted,
    borderRadius: radius.lg,
    flexGrow: 1,
    gap: 2,
    minWidth: '30%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
  attributes: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  identity: { alignItems: 'center', flexDirection: 'row', gap: spacing.lg },
  names: { flex: 1 },
}));
