import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapPin } from '@/src/components/map/MapPin';
import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { lightColors, radius, spacing } from '@/src/theme';

import type { SearchResult } from '../utils/searchResult';

type Props = { result: SearchResult };

/** A `MapView` child. */
export function SearchResultPin({ result: { name, position } }: Props): ReactElement {
  return (
    <MapPin
      anchor={{ x: 0.5, y: 1 }}
      appearanceKey={name}
      label={name}
      position={position}
      testID="search-result-pin"
      zIndex={0}
    >
      <View style={styles.pin}>
        <View style={styles.label}>
          <Text numberOfLines={1} style={styles.name} variant="micro">
            {name}
          </Text>
        </View>
        <Icon color={lightColors.primary} name="location" size={32} />
      </View>
    </MapPin>
  );
}

const styles = StyleSheet.create({
  label: {
    backgroundColor: lightColors.surface,
    borderRadius: radius.full,
    maxWidth: 200,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
  },
  name: { color: lightColors.text },
  pin: { alignItems: 'center' },
});
