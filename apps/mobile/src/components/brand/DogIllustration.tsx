import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { RestingDog, SittingDog } from './DogPoses';
import { brandColors, type SceneryColors, useSceneryColors } from './palette';
import { Backdrop, Cloud, LocationPin, PicketFence, Plant, Stroke } from './Scenery';

const { tealLight, tongue, white } = brandColors;

type Scene = 'welcome' | 'searching' | 'fence' | 'resting' | 'collar' | 'chat' | 'health';

const sceneRenderers: Record<Scene, (colors: SceneryColors) => ReactElement> = {
  welcome: ({ sun }) => (
    <>
      <Circle cx={52} cy={70} fill={sun} r={13} />
      <Cloud x={42} y={82} />
      <LocationPin scale={0.9} x={194} y={102} />
      <Plant x={46} y={162} />
      <Plant scale={0.6} x={200} y={162} />
      <SittingDog x={120} />
    </>
  ),
  searching: () => (
    <>
      <Cloud scale={0.8} x={158} y={42} />
      <Stroke d="M146 166C186 166 206 154 186 142 170 132 184 124 188 112" isDotted />
      <LocationPin scale={1.25} x={188} y={106} />
      <Plant scale={0.7} x={34} y={162} />
      <SittingDog expression="curious" headTiltDeg={13} x={96} />
    </>
  ),
  fence: ({ sun }) => (
    <>
      <Circle cx={188} cy={66} fill={sun} r={12} />
      <Cloud scale={0.85} x={48} y={74} />
      <PicketFence />
      <Plant scale={0.8} x={38} y={165} />
      <Plant scale={0.6} x={202} y={165} />
      <SittingDog headTiltDeg={6} x={120} />
    </>
  ),
  resting: ({ sun }) => (
    <>
      <Path d="M170 42A17 17 0 1 0 187 66 15 15 0 0 1 170 42Z" fill={sun} />
      <Cloud x={58} y={64} />
      <Stroke d="M104 78h8l-8 9h8M120 56h11l-11 13h11" />
      <Plant scale={0.8} x={204} y={161} />
      <RestingDog />
    </>
  ),
  collar: () => (
    <>
      <Stroke d="M86 94q-5 7 0 14M76 90q-8 11 0 22M154 94q5 7 0 14M164 90q6 8 3 16" />
      <Cloud x={190} y={66} />
      <Cloud scale={0.8} x={46} y={68} />
      <Plant scale={0.8} x={44} y={162} />
      <SittingDog headTiltDeg={0} x={120} />
    </>
  ),
  chat: () => (
    <>
      <Path
        d="M170 40H206A16 16 0 0 1 222 56V62A16 16 0 0 1 206 78H174L158 88 161 75A16 16 0 0 1 154 62V56A16 16 0 0 1 170 40Z"
        fill={tealLight}
      />
      {[174, 188, 202].map((x) => (
        <Circle cx={x} cy={59} fill={white} key={x} r={4} />
      ))}
      <Plant scale={0.9} x={192} y={162} />
      <SittingDog headTiltDeg={9} x={96} />
    </>
  ),
  health: () => (
    <>
      <Path
        d="M186 100C172 90 157 80 157 65 157 49 178 44 186 58 194 44 215 49 215 65 215 80 200 90 186 100Z"
        fill={tongue}
      />
      <Stroke color={white} d="M167 73h10l4-9 8 19 5-10h11" />
      <Plant scale={0.9} x={192} y={162} />
      <SittingDog x={96} />
    </>
  ),
};

type Props = { scene: Scene; width?: number };

/** Decorative, with an aspect ratio of 4:3. */
export function DogIllustration({ scene, width = 220 }: Props): ReactElement {
  const colors = useSceneryColors();
  return (
    <View aria-hidden>
      <Svg height={width * 0.75} viewBox="0 0 240 180" width={width}>
        <Backdrop />
        {sceneRenderers[scene](colors)}
      </Svg>
    </View>
  );
}
