/** Labels that differ only in case or outer spaces are one label. */
export const labelKey = (label: string | null | undefined) =>
  label ? label.trim().toLowerCase() : '';

export const sameLabel = (a: string | undefined, b: string | undefined) =>
  labelKey(a) === labelKey(b);

export const cleanLabel = (label: string | null | undefined) =>
  label?.trim() || undefined;

/** Each label once, in its first spelling. */
export function distinctLabels(labels: readonly (string | null | undefined)[]) {
  const spellings = new Map<string, string>();
  labels.forEach(label => {
    const key = labelKey(label);
    if (label && key && !spellings.has(key)) {
      spellings.set(key, label.trim());
    }
  });
  return [...spellings.values()];
}
