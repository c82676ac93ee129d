import { COLOR_TOKENS } from "./colorTokens";

const MIN_CONTRAST_RATIO = 4.5;
const NEUTRAL_BACKGROUNDS = ["background", "surface", "surfaceVariant"];

const BACKGROUNDS_BY_TEXT_COLOR = {
  textPrimary: [...NEUTRAL_BACKGROUNDS, "primaryContainer"],
  textSecondary: [...NEUTRAL_BACKGROUNDS, "primaryContainer"],
  primary: [...NEUTRAL_BACKGROUNDS, "primaryContainer"],
  error: [...NEUTRAL_BACKGROUNDS, "errorContainer"],
  warning: [...NEUTRAL_BACKGROUNDS, "warningContainer"],
  onPrimary: ["primary"],
  onError: ["error"],
  // The snackbar inverts the screen's colors.
  background: ["textPrimary"],
};

const COLOR_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => [text, background]),
);

/** Returns the WCAG 2 relative luminance of a `#RRGGBB` color. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test("the contrast formula reproduces known ratios", () => {
  expect(getContrastRatio("#000000", "#FFFFFF")).toBeCloseTo(21);
  expect(getContrastRatio("#FFFFFF", "#767676")).toBeCloseTo(4.54);
  expect(getContrastRatio("#0000FF", "#FFFFFF")).toBeCloseTo(8.59);
});

describe.each(Object.entries(COLOR_TOKENS))("the %s palette", (_colorScheme, tokens) => {
  test.each(COLOR_PAIRS)("%s on %s meets WCAG AA", (text, background) => {
    expect(getContrastRatio(tokens[text], tokens[background])).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });
});
