import {MAX_LENGTH} from './limits';

/** Labels that differ only in case or outer spaces are one label. */
export const labelKey = (label: string | null | undefined) =>
  label ? label.trim().toLowerCase() : '';

export const sameLabel = (a: string | undefined, b: string | undefined) =>
  labelKey(a) === labelKey(b);

/** A record with longer text could be saved, but not read back. */
export const cleanText = (text: string | null | undefined, most: number) =>
  text?.trim().slice(0, most).trimEnd() ?? '';

export const cleanLabel = (label: string | null | undefined) =>
  cleanText(label, MAX_LENGTH.label) || undefined;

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
