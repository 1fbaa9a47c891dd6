import { stylePalettes } from "../constants/theme";
import { createSeededRandom } from "./seededRandom";

const PALETTE_IDS = Object.keys(stylePalettes);

/** A venue has no music style, so its id selects the palette of its poster. */
export function getVenuePaletteId(venueId) {
  const getRandomNumber = createSeededRandom(`palette ${venueId}`);
  return PALETTE_IDS[Math.floor(getRandomNumber(0, PALETTE_IDS.length))];
}

/** `410 Alder St, Austin`. An address with a comma is taken to name its own town. */
export function formatVenueAddress({ address, town }) {
  return address.includes(",") || address.endsWith(town) ? address : `${address}, ${town}`;
}
