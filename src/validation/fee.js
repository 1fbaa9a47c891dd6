// Only a currency sign or a three-letter code may surround the number, so that `1.5k` is refused.
const CURRENCY = String.raw`(?:[a-z]{0,2}[$€£¥₹₩₪₺₽₴₱₫₦฿]|[a-z]{3}|zł|kr\.?|kč|ft)`;
const AMOUNT_PATTERN = new RegExp(String.raw`^${CURRENCY}?([\d.,]+)${CURRENCY}?$`, "i");
const CURRENCIES_BY_SIGN = { "€": "EUR", "£": "GBP" };

// A fraction has at most two digits, so a separator before three digits groups thousands.
const NUMBER_PATTERNS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{0,2}))?$/,
];

/** Converts a typed fee to the API's decimal string, or returns null if it is not an amount. */
export function parseFee(text) {
  const number = text.replace(/[\s'’]/g, "").match(AMOUNT_PATTERN)?.[1];
  if (!number || !/\d/.test(number)) return null;

  const match = NUMBER_PATTERNS.map((pattern) => number.match(pattern)).find(Boolean);
  if (!match) return null;
  const [, wholePart, fraction = ""] = match;
  return `${wholePart.replace(/\D/g, "").replace(/^0+/, "") || "0"}.${fraction.padEnd(2, "0")}`;
}

/** Returns the code of the currency that a typed fee names, if it names exactly one. */
export function parseCurrency(text) {
  const [marker] = text.match(/[€£]|[a-z]{3}/i) ?? [];
  return CURRENCIES_BY_SIGN[marker] ?? marker?.toUpperCase();
}

/** Converts the API's decimal string to the text that a fee input starts with. */
export function formatFeeInput(amount) {
  return amount.replace(/\.00$/, "");
}
