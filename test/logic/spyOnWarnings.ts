/** Captures the `console.warn` calls of handled failures until the current test ends. */
export function spyOnWarnings() {
  return jest.spyOn(console, "warn").mockImplementation(() => {});
}
