import type {Work} from '../domain/work';
import type {Clock} from '../types/services';

const SLICE_MS = 10;

export const pause = (ms = 0) =>
  new Promise<void>(resolve => setTimeout(resolve, ms));

/** Runs long work in slices, so that taps and progress still draw. */
export async function runWork<Result>(
  work: Work<Result>,
  clock: Clock,
  onHandled?: (records: number) => void,
) {
  let sliceBegan = clock.monotonic();
  let handled = 0;
  for (;;) {
    const step = work.next();
    if (step.done) {
      return step.value;
    }
    handled += step.value;
    if (clock.monotonic() - sliceBegan > SLICE_MS) {
      onHandled?.(handled);
      await pause();
      sliceBegan = clock.monotonic();
    }
  }
}

/** Runs jobs one after another, whether or not the last one failed. */
export function createQueue() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(job: () => Result | Promise<Result>) => {
    const result = last.then(job, job);
    last = result;
    return result;
  };
}
