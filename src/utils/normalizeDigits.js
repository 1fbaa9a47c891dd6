// The zero of Arabic, Persian, Devanagari, Bengali, Thai, Burmese and full-width digits.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040, 0xff10];
const ASCII_SEPARATORS = { "٫": ".", "٬": ",", "．": ".", "，": "," };
const DIRECTION_MARK_PATTERN = /[\u061c\u200e\u200f]/g;

function convertToAscii(character) {
  const codePoint = character.codePointAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero ? String(codePoint - zero) : (ASCII_SEPARATORS[character] ?? character);
}

/** Converts the digits and separators that a localised keypad types to ASCII. */
export default function normalizeDigits(text) {
  return Array.from(text.replace(DIRECTION_MARK_PATTERN, ""), convertToAscii).join("");
}
