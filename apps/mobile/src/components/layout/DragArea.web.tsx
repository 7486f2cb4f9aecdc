import { type MouseEvent, type PropsWithChildren, type ReactElement, useRef } from 'react';

const MAX_CLICK_DISTANCE_PX = 10;

/** A control that moves with the mouse gets a click when the drag ends, which this discards. */
export function DragArea({ children }: PropsWithChildren): ReactElement {
  const startRef = useRef({ x: 0, y: 0 });

  function recordStart({ clientX, clientY }: MouseEvent): void {
    startRef.current = { x: clientX, y: clientY };
  }

  function discardDragClick(event: MouseEvent): void {
    const { x, y } = startRef.current;
    // `detail` is 0 for a click from the keyboard.
    if (
      event.detail > 0 &&
      Math.hypot(event.clientX - x, event.clientY - y) > MAX_CLICK_DISTANCE_PX
    )
      event.stopPropagation();
  }

  return (
    <div
      onClickCapture={discardDragClick}
      onMouseDownCapture={recordStart}
      style={{ display: 'contents' }}
    >
      {children}
    </div>
  );
}
