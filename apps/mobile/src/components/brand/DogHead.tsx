import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { brandColors, type CoatColors, COATS } from './palette';

export type DogExpression = 'happy' | 'curious' | 'asleep';

const { cream, ink, tongue, white } = brandColors;
const lineProps = { fill: 'none', stroke: ink, strokeLinecap: 'round', strokeWidth: 1.8 } as const;

type Props = { expression: DogExpression; coatColors?: CoatColors };

/** SVG shapes centered on the origin, 96 units wide and 64 high. */
export function DogHead({ expression, coatColors = COATS[0] }: Props): ReactElement {
  const { coat, ear } = coatColors;
  return (
    <G>
      <Path
        d="M0-31C19-31 30-19 31-3 32 6 33 10 30 17 26 27 13 31 0 31S-26 27-30 17C-33 10-32 6-31-3-30-19-19-31 0-31Z"
        fill={coat}
      />
      <Path
        d="M0-24C4-24 4-12 6-5 8 3 20 6 20 17 20 26 10 31 0 31S-20 26-20 17C-20 6-8 3-6-5-4-12-4-24 0-24Z"
        fill={cream}
      />
      {[-1, 1].map((side) => (
        <G key={side}>
          <Path
            d="M15-29C25-34 38-26 44-12 50 2 48 16 40 17 32 18 28 6 26-5 24-15 21-23 15-29Z"
            fill={ear}
            transform={`scale(${side} 1)`}
          />
          <Ellipse cx={side * 13} cy={-13} fill={cream} opacity={0.75} rx={3.2} ry={1.9} />
          {expression === 'asleep' ? (
            <Path {...lineProps} d={`M${side * 14 - 4.5}-3q4.5 5 9 0`} />
          ) : (
            <>
              <Ellipse cx={side * 14} cy={-3} fill={ink} rx={4} ry={4.6} />
              <Circle cx={side * 14 + 1.3} cy={-4.7} fill={white} r={1.5} />
            </>
          )}
        </G>
      ))}
      {expression === 'happy' && (
        <>
          <Path d="M-9 19Q-3 20 0 16 3 20 9 19C8 29-8 29-9 19Z" fill={ink} />
          <Path d="M-5 23Q0 20 5 23V27C5 34-5 34-5 27Z" fill={tongue} />
        </>
      )}
      <Path {...lineProps} d="M0 11V15M-11.5 16.5Q-6 22.5 0 15 6 22.5 11.5 16.5" />
      <Path
        d="M0 3.5C5 3.5 7.5 5 7 8 6.5 11 3 13 0 13S-6.5 11-7 8C-7.5 5-5 3.5 0 3.5Z"
        fill={ink}
      />
      <Ellipse cx={1.5} cy={6} fill={white} opacity={0.45} rx={2.6} ry={1} />
    </G>
  );
}
