const TOGGLE_SELECTOR = "[role=checkbox], [role=switch], [role=radio], [role=tab]";

/** react-native-web activates only buttons with the space bar. */
export function enableSpaceActivation(): void {
  window.addEventListener("keydown", (event) => {
    const { key, target } = event;
    if (key === " " && target instanceof HTMLElement && target.matches(TOGGLE_SELECTOR)) {
      event.preventDefault();
      target.click();
    }
  });
}
