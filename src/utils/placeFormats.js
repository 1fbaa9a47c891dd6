/** `Austin, Texas`, or `78701 Austin` for a postcode. */
export function formatPlaceName({ name, region, postcode }) {
  if (postcode) return `${postcode} ${name}`;
  return region && region !== name ? `${name}, ${region}` : name;
}

/** `UTC−6` or `UTC+5:30` */
export function formatUtcOffset(offsetMinutes) {
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return `UTC${offsetMinutes < 0 ? "−" : "+"}${hours}${minutes ? `:${minutes}` : ""}`;
}
