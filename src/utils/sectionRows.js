/** Inserts a `{id, sectionLabel}` row before each run of items that share a label. */
export function insertSectionLabels(items, getLabel) {
  const labels = items.map(getLabel);
  return items.flatMap((item, index) =>
    labels[index] === labels[index - 1]
      ? [item]
      : [{ id: `section-${item.id}`, sectionLabel: labels[index] }, item],
  );
}
