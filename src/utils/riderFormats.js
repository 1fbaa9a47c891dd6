/** `7/9 items covered` */
export function formatRiderCoverage({ coveredCount, requiredCount }) {
  return requiredCount === 0
    ? "No required gear"
    : `${coveredCount}/${requiredCount} items covered`;
}

/** `Floor monitor: the venue has 1 of 2` */
export function formatShortage({ name, availableCount, neededCount }) {
  return `${name}: the venue has ${availableCount} of ${neededCount}`;
}
