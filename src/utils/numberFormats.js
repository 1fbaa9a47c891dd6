import { deviceLocale } from "./locale";

// Constructing a formatter is slow on Hermes, so each one is created once.
const formatters = {};

function formatNumber(value, options = {}) {
  const key = JSON.stringify(options);
  formatters[key] ??= new Intl.NumberFormat(deviceLocale.languageTag, options);
  return formatters[key].format(value);
}

/** Formats a decimal string as `$350` or `$275.50`. */
export function formatFee(amount, currency) {
  const digitCount = Number.isInteger(Number(amount)) ? 0 : 2;
  return formatNumber(Number(amount), {
    style: "currency",
    currency,
    minimumFractionDigits: digitCount,
    maximumFractionDigits: digitCount,
  });
}

/** `90 m`, `2.1 km` or `41 km`, with a no-break space. */
export function formatDistance(distanceKm) {
  const roundedMeters = Math.round(distanceKm * 100) * 10;
  if (roundedMeters < 1000) return `${formatNumber(roundedMeters)}\u00a0m`;
  return `${formatNumber(distanceKm, { maximumFractionDigits: distanceKm < 10 ? 1 : 0 })}\u00a0km`;
}

/** `1 gig` or `2,000 gigs` */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** `312`, `1.2k` or `48k` */
export function formatCompactCount(count) {
  if (count < 1000) return formatNumber(count);
  const thousands = count < 10_000 ? Math.floor(count / 100) / 10 : Math.floor(count / 1000);
  return `${formatNumber(thousands)}k`;
}

/** `3:42` */
export function formatTrackTime(seconds) {
  const wholeSeconds = Math.floor(seconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, "0")}`;
}
