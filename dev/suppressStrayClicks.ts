import { PAN_ACTIVATION_DISTANCE } from "@/theme/motionTokens";

/**
 * Drops two clicks that a phone does not deliver: the one that ends a horizontal drag, and the
 * second click of a double click whose first click closed the screen.
 */
export function suppressStrayClicks(): void {
  let startX = 0;
  let hasDragged = false;
  let previousButton: Element | null = null;

  function handlePointerDown(event: PointerEvent): void {
    startX = event.clientX;
    hasDragged = false;
  }

  function handlePointerMove(event: PointerEvent): void {
    hasDragged ||= event.buttons > 0 && Math.abs(event.clientX - startX) > PAN_ACTIVATION_DISTANCE;
  }

  function handleClick(event: MouseEvent): void {
    const clickCount = event.detail;
    if (
      (clickCount > 0 && hasDragged) ||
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
