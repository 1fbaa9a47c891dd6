import { parseCurrency, parseFee } from "./fee";

test.each([
  ["275,50", "275.50"],
  ["275.50", "275.50"],
  ["275.5", "275.50"],
  ["1.250,00", "1250.00"],
  ["1,250.00", "1250.00"],
  ["1.250", "1250.00"],
  ["1 250 zł", "1250.00"],
  ["1,25,000", "125000.00"],
  ["$300", "300.00"],
  ["300 EUR", "300.00"],
  ["0", "0.00"],
])("parseFee reads %s as %s", (text, expected) => {
  expect(parseFee(text)).toBe(expected);
});

test.each(["-40", "12,3,4", "1.5k", "0.250", "1.250.00", ".", "", "free"])(
  "parseFee refuses %j",
  (text) => {
    expect(parseFee(text)).toBeNull();
  },
);

test.each([
  ["€320", "EUR"],
  ["320 usd", "USD"],
  ["$320", undefined],
  ["320", undefined],
])("parseCurrency reads %s as %s", (text, expected) => {
  expect(parseCurrency(text)).toBe(expected);
});
