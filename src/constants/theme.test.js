import calculateContrast from "../../tests/support/calculateContrast";
import { colors, stylePalettes, tones } from "./theme";

const MIN_TEXT_CONTRAST = 4.5;

describe.each(Object.entries(stylePalettes))("the %s palette", (styleId, palette) => {
  test.each(["card", "page", "tint"])("is legible as text on colors.%s", (name) => {
    expect(calculateContrast(palette.base, colors[name])).toBeGreaterThan(MIN_TEXT_CONTRAST);
  });

  test("has a highlight that is legible on its poster", () => {
    expect(calculateContrast(palette.highlight, palette.deep)).toBeGreaterThan(MIN_TEXT_CONTRAST);
  });

  test("has a tint on which body text is legible", () => {
    expect(calculateContrast(colors.textBody, palette.tint)).toBeGreaterThan(MIN_TEXT_CONTRAST);
  });
});

test.each(Object.entries(tones))("the %s tone is legible on its fill", (name, { text, fill }) => {
  expect(calculateContrast(text, fill)).toBeGreaterThan(MIN_TEXT_CONTRAST);
});
