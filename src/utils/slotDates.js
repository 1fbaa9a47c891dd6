import { getLocalDate, shiftDate } from "./localDates";

const ACTIVE_SLOT_STATES = ["open", "negotiating", "filled"];

/** Returns the dates of a weekly series on which one of `slots` is open or filled. */
export function findOccupiedDates(slots, firstDate, weekCount) {
  const slotDates = slots
    .filter(({ state }) => ACTIVE_SLOT_STATES.includes(state))
    .map(({ startsAtLocal }) => getLocalDate(startsAtLocal));
  const seriesDates = Array.from({ length: weekCount }, (_, weeks) =>
    shiftDate(firstDate, { weeks }),
  );
  return seriesDates.filter((date) => slotDates.includes(date));
}
