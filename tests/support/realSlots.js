import { addDays } from "date-fns/addDays";
import { lightFormat } from "date-fns/lightFormat";

export function getFutureDate(daysAhead) {
  return lightFormat(addDays(new Date(), daysAhead), "yyyy-MM-dd");
}

/** Publishes an indie slot as `account`, the owner of the verified `venue`. */
export function publishSlot(account, venue, overrides = {}) {
  const startsAtLocal = overrides.startsAtLocal ?? `${getFutureDate(21)}T21:00:00`;
  return account.api.post("/slots", {
    venueId: venue.id,
    startsAtLocal,
    applyByLocal: startsAtLocal,
    styles: ["indie"],
    feeOffered: "350.00",
    cancelNoticeDays: 7,
    ...overrides,
  });
}

/** Applies as `account`, the owner of `band`, at the fee offered. */
export function applyForSlot(account, band, slot, overrides) {
  return account.api.post("/applications", {
    slotId: slot.id,
    bandId: band.id,
    askingFee: slot.feeOffered,
    ...overrides,
  });
}
