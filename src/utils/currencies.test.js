import { searchCurrencies } from "./currencies";

test.each([
  ["euros", "EUR"],
  ["€", "EUR"],
  ["£", "GBP"],
  ["Swiss francs", "CHF"],
  ["złoty", "PLN"],
  ["us", "USD"],
  ["ars", "ARS"],
])("searching for %s finds %s first", (searchText, expectedCode) => {
  expect(searchCurrencies(searchText, "USD")[0]).toBe(expectedCode);
});
