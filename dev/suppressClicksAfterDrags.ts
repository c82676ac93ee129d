import { PAN_ACTIVATION_DISTANCE } from "@/theme/motionTokens";

/** On a phone, a pan cancels the press beneath it. A mouse drag would still end in a click. */
export function suppressClicksAfterDrags(): void {
  let startX = 0;
  let hasDragged = false;
  const options = { capture: true };

  window.addEventListener(
    "pointerdown",
    (event) => {
      startX = event.clientX;
      hasDragged = false;
    },
    options,
  );
  window.addEventListener(
    "pointermove",
    (event) => {
      hasDragged ||=
        event.buttons !== 0 && Math.abs(event.clientX - startX) > PAN_ACTIVATION_DISTANCE;
    },
    options,
  );
  window.addEventListener(
    "click",
    (event) => {
      const isKeyboardClick = event.detail === 0;
      if (hasDragged && !isKeyboardClick) {
        event.stopPropagation();
      }
    },
    options,
  );
}
