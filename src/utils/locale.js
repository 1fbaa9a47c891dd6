import { getCalendars, getLocales } from "expo-localization";

export const [deviceLocale] = getLocales();

/** Returns the phone's 12- or 24-hour setting, which `Intl` does not read by itself. */
export function getHourCycle() {
  const [{ uses24hourClock }] = getCalendars();
  if (uses24hourClock === null) return undefined;
  return uses24hourClock ? "h23" : "h12";
}
