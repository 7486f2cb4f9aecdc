import type { Dog } from '@roamwell/contracts/dogs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/src/components/ui/Chip';
import { IconText } from '@/src/components/ui/IconText';

import { useDogAppearance } from '../hooks/useDogAppearance';

type Props = { dog: Dog };

export function DogStateChip({ dog }: Props): ReactElement {
  const { t } = useTranslation('liveMap');
  const { labelKey, icon, tone, coveredState } = useDogAppearance(dog);
  return (
    <View style={styles.lines}>
      <Chip icon={icon} label={t(labelKey)} testID="dog-state" tone={tone} />
      {coveredState && (
        <IconText
          icon={coveredState.icon}
          text={t(coveredState.labelKey)}
          tone={coveredState.tone}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ lines: { gap: 2, maxWidth: '100%' } });
