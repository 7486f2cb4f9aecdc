import type { Dog } from '@roamwell/contracts/dogs';
import { Image } from 'expo-image';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { DogHead } from '@/src/components/brand/DogHead';
import { COATS } from '@/src/components/brand/palette';
import { resolveApiUrl } from '@/src/services/apiClient';
import { useConnectivityStore } from '@/src/services/connectivity';
import { useSessionStore } from '@/src/services/session';
import { radius, useColors } from '@/src/theme';

type Props = {
  dog: Pick<Dog, 'id' | 'photoUrl'>;
  size?: number;
  /** Called once the photo is on screen, so that a map marker can take its snapshot. */
  onDisplay?: () => void;
};

/** Decorative. The mascot shows while the photo loads, and when there is none. */
export function DogAvatar({ dog: { id, photoUrl }, size = 48, onDisplay }: Props): ReactElement {
  const token = useSessionStore(({ credentials }) => credentials?.token);
  // In browsers, expo-image fetches again whenever the identity of `source` changes.
  const source = useMemo(
    () =>
      photoUrl && token
        ? { uri: resolveApiUrl(photoUrl), headers: { Authorization: `Bearer ${token}` } }
        : null,
    [photoUrl, token],
  );
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const isAwaitingNetwork = useConnectivityStore(({ isOffline }) => isOffline && hasLoadFailed);
  // The coat tells dogs without a photo apart, on the map above all.
  const coatColors = COATS[parseInt(id[0], 16) % COATS.length];
  const backgroundColor = useColors().tones.primary.background;
  return (
    <View aria-hidden style={[styles.circle, { backgroundColor, height: size, width: size }]}>
      <Svg height={size} viewBox="-56 -56 112 112" width={size}>
        <DogHead coatColors={coatColors} expression="happy" />
      </Svg>
      {source && (
        <Image
          accessibilityLabel=""
          contentFit="cover"
          // expo-image does not retry a failed load, so reconnection remounts it.
          key={String(isAwaitingNetwork)}
          onDisplay={onDisplay}
          onError={() => setHasLoadFailed(true)}
          onLoad={() => setHasLoadFailed(false)}
          source={source}
          style={StyleSheet.absoluteFill}
          testID="dog-photo"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ circle: { borderRadius: radius.full, overflow: 'hidden' } });
