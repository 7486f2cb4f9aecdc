import { CameraView } from 'expo-camera';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { darkColors, radius } from '@/src/theme';

type Props = { onScan: (payload: string) => void; onError: () => void };

/** Reports one code per mount, although the camera sees it in every frame. */
export function Viewfinder({ onScan, onError }: Props): ReactElement {
  const hasScanned = useRef(false);
  return (
    <View aria-hidden style={styles.frame}>
      <CameraView
        barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
        onBarcodeScanned={({ data }) => {
          if (hasScanned.current) return;
          hasScanned.current = true;
          onScan(data);
        }}
        onMountError={onError}
        style={StyleSheet.absoluteFill}
        testID="camera"
      />
      <View style={StyleSheet.absoluteFill}>
        <Svg height="100%" viewBox="0 0 100 100" width="100%">
          <Path
            d="M16 32V22q0-6 6-6H32M68 16H78q6 0 6 6V32M84 68V78q0 6-6 6H68M32 84H22q-6 0-6-6V68"
            fill="none"
            stroke={darkColors.primary}
            strokeLinecap="round"
            strokeWidth={1.6}
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 4 / 3,
    backgroundColor: darkColors.surfaceMuted,
    borderRadius: radius.xl,
    overflow: 'hidden',
    width: '100%',
  },
});
