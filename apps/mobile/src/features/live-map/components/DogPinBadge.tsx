import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon, type IconName } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { DogAvatar } from '@/src/features/dogs/components/DogAvatar';
import { lightColors, radius, spacing } from '@/src/theme';

/** A drop of 52 × 62 whose tip touches the middle of the bottom edge. */
const DROP_PATH = 'M26 61C23 55 20 51 15.5 47.6A24 24 0 1 1 36.5 47.6C32 51 29 55 26 61Z';

type Props = {
  dogId: string;
  name: string;
  photoUrl: string | null;
  color: string;
  icon: IconName;
  isSelected: boolean;
  onPhotoDisplay: (photoUrl: string | null) => void;
};

/** It has outlines instead of shadows, which a phone's marker bitmap would clip. */
export const DogPinBadge = memo(function DogPinBadge({
  dogId,
  name,
  photoUrl,
  color,
  icon,
  isSelected,
  onPhotoDisplay,
}: Props): ReactElement {
  return (
    <View aria-hidden style={styles.pin}>
      <View style={[styles.nameTag, isSelected && styles.selectedNameTag]}>
        <Text
          maxFontSizeMultiplier={1.3}
          numberOfLines={1}
          style={isSelected ? styles.selectedName : styles.name}
          variant="micro"
        >
          {name}
        </Text>
      </View>
      <View style={styles.drop}>
        <Svg height={62} width={52}>
          <Path
            d={DROP_PATH}
            fill={color}
            stroke={lightColors.surface}
            strokeLinejoin="round"
            strokeWidth={2}
          />
        </Svg>
        <View style={styles.photo}>
          <DogAvatar
            dog={{ id: dogId, photoUrl }}
            onDisplay={() => onPhotoDisplay(photoUrl)}
            size={38}
          />
        </View>
        <View style={[styles.state, { backgroundColor: color }]}>
          <Icon color={lightColors.surface} name={icon} size={12} />
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  drop: { alignItems: 'center', width: 64 },
  name: { color: lightColors.text },
  nameTag: {
    backgroundColor: lightColors.surface,
    borderRadius: radius.full,
    maxWidth: 96,
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
  },
  photo: { left: 13, position: 'absolute', top: 7 },
  pin: { alignItems: 'center', gap: 1 },
  selectedName: { color: lightColors.surface },
  selectedNameTag: { backgroundColor: lightColors.text },
  state: {
    alignItems: 'center',
    borderColor: lightColors.surface,
    borderRadius: radius.full,
    borderWidth: 1.5,
    height: 22,
    justifyContent: 'center',
    position: 'absolute',
    right: 0,
    top: 30,
    width: 22,
  },
});
