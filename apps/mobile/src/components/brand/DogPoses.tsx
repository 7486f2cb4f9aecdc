import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { type DogExpression, DogHead } from './DogHead';
import { brandColors } from './palette';

const { coat, coatShade, cream, creamShade, ear, mint, teal, tealLight } = brandColors;
const toeProps = { stroke: creamShade, strokeLinecap: 'round', strokeWidth: 1.3 } as const;

type Props = { x: number; expression?: DogExpression; headTiltDeg?: number };

/** SVG shapes that stand on the illustration's ground at `x`. */
export function SittingDog({ x, expression = 'happy', headTiltDeg = -6 }: Props): ReactElement {
  return (
    <G transform={`translate(${x} 162)`}>
      <Path d="M26-9C48-8 61-26 55-51 54-55 50-55 48-51 44-38 40-28 24-26Z" fill={ear} />
      <Path
        d="M56.4-37C56.7-42 56.3-46 55-51 54-55 50-55 48-51L44-40 49-42 51-36 54-40Z"
        fill={cream}
      />
      {[-1, 1].map((side) => (
        <G key={side} transform={`scale(${side} 1)`}>
          <Path d="M14-42C33-42 41-24 35-6H10Z" fill={coatShade} />
          <Path d="M20-1C18-12 41-15 42-4 42-2 41-1 38-1Z" fill={cream} />
        </G>
      ))}
      <Path d="M-20-78C-27-58-27-42-22-26L-19-5H19L22-26C27-42 27-58 20-78Z" fill={coat} />
      <Path d="M-5-32-3-5H3L5-32Z" fill={ear} opacity={0.55} />
      <Path
        d="M-15-68C-18-52-13-42-9-36L-8-39C-6-33-3-29 0-26 3-29 6-33 8-39L9-36C13-42 18-52 15-68Z"
        fill={cream}
      />
      {[-1, 1].map((side) => (
        <G key={side} transform={`scale(${side} 1)`}>
          <Path d="M3.5-12Q11-16 20-12C20-8 23-6 22-2 22 1 19 2 12 2S2 1 2-3Z" fill={cream} />
          <Path {...toeProps} d="M9-3V1M15-3V1" />
        </G>
      ))}
      <Path d="M-23-73Q0-61 23-73L24.5-65Q0-51-24.5-65Z" fill={tealLight} />
      <Rect fill={teal} height={13} rx={5} width={18} x={-9} y={-65} />
      <Circle cx={0} cy={-58} fill={mint} r={2.6} />
      <G transform={`translate(0 -98) rotate(${headTiltDeg})`}>
        <DogHead expression={expression} />
      </G>
    </G>
  );
}

export function RestingDog(): ReactElement {
  return (
    <G transform="translate(120 162)">
      <Path d="M-20-46C0-60 38-62 56-42 68-28 66-2 48-2H-30Z" fill={coat} />
      <Path d="M8-56C20-58 34-56 44-51 38-40 14-40 8-56Z" fill={ear} />
      <Path d="M20-4C12-28 38-42 54-28 64-18 60-2 48-2Z" fill={coatShade} />
      <Path d="M60-26C80-16 72 5 46 5H30C24 5 24 0 29-3 40-9 62-6 60-26Z" fill={ear} />
      <Path d="M43 5H30C24 5 24 0 29-3 33-5 37-6 42-7L39-3 44-1 40 2Z" fill={cream} />
      <Path d="M-12-52C4-42 6-20-4-5L-13-8C-5-22-7-38-20-47Z" fill={tealLight} />
      <Ellipse cx={-58} cy={-4} fill={cream} rx={16} ry={7.5} />
      <Ellipse cx={-8} cy={-3} fill={cream} rx={16} ry={7.5} />
      <Path {...toeProps} d="M-68-3-70 0M-62-2-64 2M-4-1-2 3M2-2 4 1" />
      <G transform="translate(-35 -33) rotate(-7)">
        <DogHead expression="asleep" />
      </G>
    </G>
  );
}
