import { sumUnansweredCounts } from "../utils/bookingProfiles";
import useBookingProfiles from "./useBookingProfiles";

/** Returns how many applications need an answer, across the bands and venues that the tab shows. */
export default function useBookingsBadgeCount() {
  return sumUnansweredCounts(useBookingProfiles().data?.profiles ?? []);
}
