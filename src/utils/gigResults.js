/** Changes to loaded search results that need no request. */

/** Narrows `results`, which must hold every style, to `styleIds`. */
export function applyStyleFilter(results, styleIds) {
  if (styleIds.length === 0) return results;
  return {
    ...results,
    filters: { ...results.filters, styleIds },
    items: results.items.filter((gig) => styleIds.includes(gig.style)),
    totalCount: styleIds.reduce((sum, styleId) => sum + (results.styleCounts[styleId] ?? 0), 0),
  };
}

/** Removes the `gigCount` earliest gigs from the items and from the counts. */
export function removeFirstGigs(results, gigCount) {
  if (gigCount === 0) return results;
  const styleCounts = { ...results.styleCounts };
  for (const gig of results.items.slice(0, gigCount)) styleCounts[gig.style] -= 1;
  return {
    ...results,
    items: results.items.slice(gigCount),
    styleCounts,
    totalCount: results.totalCount - gigCount,
  };
}
