import { PAN_ACTIVATION_DISTANCE } from "@/theme/motionTokens";

/**
 * Drops the clicks that a phone does not deliver: after a horizontal drag, after a press on a view
 * that has since been removed, and the second of a double click whose first closed the screen.
 */
export function suppressStrayClicks(): void {
  let startX = 0;
  let hasDragged = false;
  let pressedNode: Node | null = null;
  let previousButton: Element | null = null;

  function handlePointerDown(event: PointerEvent): void {
    startX = event.clientX;
    pressedNode = event.target as Node;
    hasDragged = false;
  }

  function handlePointerMove(event: PointerEvent): void {
    hasDragged ||= event.buttons > 0 && Math.abs(event.clientX - startX) > PAN_ACTIVATION_DISTANCE;
  }

  function handleClick(event: MouseEvent): void {
    const clickCount = event.detail;
    const isPressCancelled = hasDragged || pressedNode?.isConnected === false;
    if (
      (clickCount > 0 && isPressCancelled) ||
      (clickCount > 1 && previousButton?.isConnected === false)
    ) {
      event.stopPropagation();
    }
    previousButton = (event.target as Element).closest("button");
  }

  window.addEventListener("pointerdown", handlePointerDown, { capture: true });
  window.addEventListener("pointermove", handlePointerMove, { capture: true });
  window.addEventListener("click", handleClick, { capture: true });
}
