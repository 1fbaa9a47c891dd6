import CURRENCY_NAMES from "../constants/currencyNames.json";
import { deviceLocale } from "./locale";
import { foldText } from "./textSearch";

const COMMON_CURRENCIES = ["USD", "EUR", "GBP", "CAD", "AUD"];
const NAMES_BY_SIGN = { $: "dollar", "€": "euro", "£": "pound", "¥": "yen", "₹": "indian rupee" };

export const DEFAULT_CURRENCY =
  deviceLocale.currencyCode in CURRENCY_NAMES ? deviceLocale.currencyCode : "USD";

export function getCurrencyName(code) {
  return CURRENCY_NAMES[code] ?? code;
}

/** Returns the ISO 4217 codes that match `searchText`, with the likeliest choices first. */
export function searchCurrencies(searchText, selectedCode) {
  // A text longer than a code may be a plural: "euros".
  const searchKey = foldText(NAMES_BY_SIGN[searchText.trim()] ?? searchText).replace(
    /(.{3})s$/,
    "$1",
  );
  const likelyCodes = [selectedCode, DEFAULT_CURRENCY, ...COMMON_CURRENCIES];
  return [...new Set([...likelyCodes, ...Object.keys(CURRENCY_NAMES)])].filter((code) =>
    foldText(`${code} ${getCurrencyName(code)}`).includes(searchKey),
  );
}
