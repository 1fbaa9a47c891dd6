/** A template tag that percent-encodes each value, because an id can come from a deep link. */
export default function encodePath(strings, ...values) {
  return String.raw({ raw: strings }, ...values.map(encodeURIComponent));
}
