import { parseFee } from "../validation/fee";
import normalizeDigits from "./normalizeDigits";

const GIG_START = "2027-07-17T21:00:00";

/** Loads the formatters anew, as a launch on a phone with these settings does. */
function loadFormats(languageTag, uses24hourClock = null) {
  jest.resetModules();
  jest.doMock("expo-localization", () => ({
    getLocales: () => [{ languageTag }],
    getCalendars: () => [{ uses24hourClock }],
  }));
  return { ...require("./dateFormats"), ...require("./numberFormats") };
}

/** ICU versions differ in their choice of space and in their direction marks. */
function normalizeSpacing(text) {
  return text.replace(/\s/g, " ").replace(/[\u200e\u200f]/g, "");
}

test.each([
  ["en-GB", "17 Jul 2027, 21:00"],
  ["de-DE", "17. Juli 2027, 21:00"],
  ["fr-FR", "17 juil. 2027, 21:00"],
  ["ja-JP", "2027年7月17日, 21:00"],
  ["ar-EG", "١٧ يوليو ٢٠٢٧, ٩:٠٠ م"],
  ["th-TH", "17 ก.ค. 2570, 21:00"],
])("in %s a gig starts on %s", (languageTag, expectedText) => {
  const { formatRecordTime } = loadFormats(languageTag);

  expect(normalizeSpacing(formatRecordTime(GIG_START))).toBe(expectedText);
});

test.each([
  ["en-US", true, "00:30"],
  ["en-GB", false, "12:30 am"],
])(
  "in %s with uses24hourClock=%s, half past midnight is %s",
  (languageTag, is24Hour, expectedText) => {
    const { formatLocal } = loadFormats(languageTag, is24Hour);

    expect(normalizeSpacing(formatLocal("2027-07-17T00:30:00", "time"))).toBe(expectedText);
  },
);

test.each([
  ["en-GB", "€1,250.50"],
  ["de-DE", "1.250,50 €"],
  ["fr-FR", "1 250,50 €"],
  ["ja-JP", "€1,250.50"],
  ["ar-EG", "١٬٢٥٠٫٥٠ €"],
  ["th-TH", "€1,250.50"],
])("in %s a fee shows as %s, and that text is accepted as a fee", (languageTag, expectedText) => {
  const text = loadFormats(languageTag).formatFee("1250.50", "EUR");

  expect(normalizeSpacing(text)).toBe(expectedText);
  expect(parseFee(normalizeDigits(text))).toBe("1250.50");
});

test("a distance in metres has the same digits as one in kilometres", () => {
  const { formatDistance } = loadFormats("ar-EG");

  expect([0.09, 9].map(formatDistance)).toEqual(["٩٠\u00a0m", "٩\u00a0km"]);
});

test.each(["٢٧٥٫٥٠", "۲۷۵٫۵۰", "२७५.५०", "๒๗๕.๕๐", "２７５．５０"])(
  "typed %s reads as 275.50",
  (text) => {
    expect(normalizeDigits(text)).toBe("275.50");
  },
);
