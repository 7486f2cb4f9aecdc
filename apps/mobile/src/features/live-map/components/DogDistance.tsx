import type { PositionFix } from '@roamwell/contracts/tracking';
import type { ReactElement } from 'react';

import { IconText } from '@/src/components/ui/IconText';

import { useDistanceText } from '../hooks/useDistanceText';

type Props = { fix: PositionFix };

export function DogDistance({ fix }: Props): ReactElement | null {
  const text = useDistanceText(fix);
  return text ? <IconText icon="compass-outline" text={text} tone="rest" /> : null;
}
