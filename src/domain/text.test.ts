import {
  countCodePoints,
  getFirstLine,
  normalizeNotes,
  normalizeTitle,
  truncateText,
} from "./text";

test.each([
  ["", 0],
  ["milk", 4],
  ["🥛", 1],
  ["e\u0301", 2],
  ["👩\u200D👧", 3],
])("%j has %i code points", (text, expected) => {
  expect(countCodePoints(text)).toBe(expected);
});

describe.each([
  ["normalizeTitle", normalizeTitle],
  ["normalizeNotes", normalizeNotes],
])("%s", (_name, normalizeText) => {
  test.each([
    ["NUL characters", "a\0b\0", "ab"],
    ["a lone high surrogate", "a\uD83Eb", "ab"],
    ["a lone low surrogate after a pair", "🥛\uDD5B", "🥛"],
    ["two surrogates that a NUL separates", "a\uD83E\0\uDD5B", "a"],
  ])("removes %s", (_description, text, expected) => {
    expect(normalizeText(text)).toBe(expected);
  });

  test("keeps combining marks, joiners, tabs and repeated spaces", () => {
    const text = "e\u0301  👩\u200D👧\tend";

    expect(normalizeText(text)).toBe(text);
  });
});

test.each([
  ["outer whitespace", " \tBuy milk\n"],
  ["whitespace behind a NUL", "\0 Buy milk \0"],
  ["a line feed", "Buy\nmilk"],
  ["a carriage return", "Buy\rmilk"],
  ["a CRLF pair", "Buy\r\nmilk"],
  ["a Unicode line separator", "Buy\u2028milk"],
])("a title with %s becomes one trimmed line", (_description, title) => {
  expect(normalizeTitle(title)).toBe("Buy milk");
});

test("notes keep their line breaks and outer whitespace", () => {
  expect(normalizeNotes("  one\r\ntwo\n")).toBe("  one\r\ntwo\n");
});

test.each([
  ["one\ntwo", "one"],
  ["\n \r\none\r\ntwo", "one"],
  [" \n ", ""],
])("the first line of %j is %j", (text, expected) => {
  expect(getFirstLine(text)).toBe(expected);
});

test.each([
  ["milk", "milk"],
  ["bread", "bre…"],
  ["go home", "go…"],
  ["🥛🥛🥛🥛", "🥛🥛🥛🥛"],
  ["🥛🥛🥛🥛🥛", "🥛🥛🥛…"],
])("%j truncated to 4 code points is %j", (text, expected) => {
  expect(truncateText(text, 4)).toBe(expected);
});
