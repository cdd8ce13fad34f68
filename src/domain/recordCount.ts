interface Lists {
  shifts: readonly unknown[];
  entries: readonly unknown[];
  payChecks?: readonly unknown[];
}

export const recordCount = (...sources: Lists[]) =>
  sources.reduce(
    (sum, {shifts, entries, payChecks = []}) =>
      sum + shifts.length + entries.length + payChecks.length,
    0,
  );
