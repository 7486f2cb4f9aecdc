import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { logoColors, logoShapes } from './logoShapes';

type Props = { size?: number };

export function Logo({ size = 32 }: Props): ReactElement {
  return (
    <View aria-hidden>
      <Svg height={size} viewBox="0 0 100 100" width={size}>
        <Rect fill={logoColors.background} height={100} rx={26} width={100} />
        <G transform="translate(6 6) scale(0.88)">
          <Path d={logoShapes.head} fill={logoColors.head} />
          <Path d={logoShapes.ears} fill={logoColors.ears} />
          <Path d={logoShapes.face} fill={logoColors.face} />
        </G>
      </Svg>
    </View>
  );
}
