import type { ReactNode } from 'react';

import { splitQuantities } from '@/src/utils/splitQuantities';

/** Keeps each number in `content` on one line with its unit. Only a string is changed. */
export function preventQuantityBreaks(content: ReactNode): ReactNode {
  if (typeof content !== 'string') return content;
  return splitQuantities(content)
    .map((part, index) => (index % 2 === 1 ? part.replace(/ /g, '\u00A0') : part))
    .join('');
}
