import { formatCount } from "./numberFormats";

/** `13 more gigs to reach Legend` */
export function describeNextRank({ next }) {
  if (!next) return "You've reached the top rank";
  return `${formatCount(next.remainingCheckInCount, "more gig")} to reach ${next.name}`;
}

/** Returns how far `points` is from the start of `rank` to the next rank, from 0 to 100. */
export function calculateRankPercent(rank, points) {
  if (!rank.next) return 100;
  return Math.round(((points - rank.minPoints) / (rank.next.minPoints - rank.minPoints)) * 100);
}
