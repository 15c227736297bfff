/** A VMA waits for one slice at each asynchronous step between its response and the banner. */
const TIME_SLICE_MS = 8;

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** `Array.map` that yields regularly, so a large response cannot delay a VMA or a tap. */
export async function mapInTimeSlices<T, R>(
  items: readonly T[],
  transform: (item: T, index: number) => R,
): Promise<R[]> {
  const results: R[] = [];
  let sliceStart = performance.now();
  for (const item of items) {
    if (performance.now() - sliceStart > TIME_SLICE_MS) {
      await yieldToEventLoop();
      sliceStart = performance.now();
    }
    results.push(transform(item, results.length));
  }
  return results;
}
