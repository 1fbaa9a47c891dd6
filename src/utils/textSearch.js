/** Removes case, accents, spaces and punctuation, for comparing search text. */
export function foldText(text) {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replaceAll("ł", "l")
    .replace(/[\u0300-\u036f\s.,'’()-]/g, "");
}
