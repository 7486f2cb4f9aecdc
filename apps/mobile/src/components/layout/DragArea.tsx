import type { PropsWithChildren, ReactNode } from 'react';

/** Wraps draggable content so that a drag presses nothing in it. Phones cancel the press themselves. */
export function DragArea({ children }: PropsWithChildren): ReactNode {
  return children;
}
