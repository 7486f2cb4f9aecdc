import type { ReactNode } from 'react';

import { splitQuantities } from '@/src/utils/splitQuantities';

const QUANTITY_STYLE = { whiteSpace: 'nowrap' };

/** Uses CSS, so that text which is copied or searched still has ordinary spaces. */
export function preventQuantityBreaks(content: ReactNode): ReactNode {
  if (typeof content !== 'string') return content;
  const parts = splitQuantities(content);
  if (parts.length === 1) return content;
  return parts.map((part, index) =>
    index % 2 === 1 ? (
      <span key={index} style={QUANTITY_STYLE}>
        {part}
      </span>
    ) : (
      part
    ),
  );
}
