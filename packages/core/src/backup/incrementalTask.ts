/** A computation that yields its progress, from 0 to 1, wherever it can be suspended. */
export type IncrementalTask<Result> = Generator<number, Result, void>;

const TIME_SLICE_MS = 40;

/** Maps the progress of `task` to the range from `start` to `end`. */
export function* scaleProgress<Result>(
  task: IncrementalTask<Result>,
  start: number,
  end: number,
): IncrementalTask<Result> {
  for (let step = task.next(); ; step = task.next()) {
    if (step.done) return step.value;
    yield start + step.value * (end - start);
  }
}

export function* mapIncrementally<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
): IncrementalTask<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    if (results.push(mapItem(item, results.length)) % 50 === 0) yield results.length / items.length;
  }
  return results;
}

export function runToCompletion<Result>(task: IncrementalTask<Result>): Result {
  for (let step = task.next(); ; step = task.next()) if (step.done) return step.value;
}

/** Returns to the event loop after each time slice, so that the screen can render and take input. */
export async function runInTimeSlices<Result>(
  task: IncrementalTask<Result>,
  onProgress?: (fraction: number) => void,
): Promise<Result> {
  let sliceStartMs = Date.now();
  for (let step = task.next(); ; step = task.next()) {
    if (step.done) return step.value;
    if (Date.now() - sliceStartMs < TIME_SLICE_MS) continue;
    onProgress?.(step.value);
    await new Promise<void>((resolve) => setTimeout(resolve, 0));
    sliceStartMs = Date.now();
  }
}
