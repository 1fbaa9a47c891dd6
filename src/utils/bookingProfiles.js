import { formatStyleNames } from "../constants/musicStyles";
import { formatFee } from "./numberFormats";

const SEGMENTS_BY_KIND = {
  band: ["offers", "applied", "agreements", "gigs"],
  venue: ["slots", "agreements", "gigs"],
};

const CLAIM_STATUS_LABELS = {
  verified: "Verified venue",
  pending: "Claim in review",
  rejected: "Claim not approved",
  unclaimed: "Not verified yet",
  owned_by_other: "Owned by someone else",
};

/**
 * Returns the `{profile, segment}` to show for a selection, given at least one profile. A segment
 * that the selected profile lacks selects the first profile that has it.
 */
export function resolveSelection(profiles, { profileId, segment }) {
  const hasSegment = ({ kind }) => SEGMENTS_BY_KIND[kind].includes(segment);
  const candidates = profiles.some(hasSegment) ? profiles.filter(hasSegment) : profiles;
  const profile = candidates.find(({ id }) => id === profileId) ?? candidates[0];
  return { profile, segment: hasSegment(profile) ? segment : SEGMENTS_BY_KIND[profile.kind][0] };
}

export function sumUnansweredCounts(profiles) {
  return profiles.reduce((total, profile) => total + profile.unansweredCount, 0);
}

/** `Indie, Rock · 50 km · from $300` or `Verified venue · Austin` */
export function describeProfile(profile) {
  if (profile.kind === "venue") {
    return `${CLAIM_STATUS_LABELS[profile.claimStatus]} · ${profile.town}`;
  }
  const minimumFee = formatFee(profile.minFee, profile.currency);
  return `${formatStyleNames(profile.styles)} · ${profile.radiusKm} km · from ${minimumFee}`;
}
