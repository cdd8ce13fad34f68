/** Long work that can be paused. It yields how many records it has just handled. */
export type Work<Result> = Generator<number, Result, void>;

const BATCH = 250;

export function* visitEach<T>(
  items: readonly T[],
  visit: (item: T, index: number) => void,
): Work<void> {
  for (let from = 0; from < items.length; from += BATCH) {
    const batch = items.slice(from, from + BATCH);
    batch.forEach((item, index) => visit(item, from + index));
    yield batch.length;
  }
}
