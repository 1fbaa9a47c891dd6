import { formatDistance, formatFee } from "./numberFormats";

test.each([
  ["350.00", "USD", "$350"],
  ["275.50", "EUR", "€275.50"],
  ["800.00", "PLN", "PLN\u00a0800"],
])("formatFee shows %s %s as %s", (amount, currency, expected) => {
  expect(formatFee(amount, currency)).toBe(expected);
});

test.each([
  [0.092, "90\u00a0m"],
  [0.999, "1\u00a0km"],
  [2.14, "2.1\u00a0km"],
  [41.3, "41\u00a0km"],
])("formatDistance shows %d km as %s", (distanceKm, expected) => {
  expect(formatDistance(distanceKm)).toBe(expected);
});
