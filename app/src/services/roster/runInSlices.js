const SLICE_DURATION_MS = 40;

export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Runs a generator that yields its progress, pausing between slices so that the app can draw and take
 * taps. Resolves to the generator's result, or to `null` once `signal` is aborted.
 */
export async function runInSlices(generator, { signal, onProgress, getNowMs = () => Date.now() }) {
  let sliceEndMs = getNowMs() + SLICE_DURATION_MS;
  while (!signal.aborted) {
    const { done, value } = generator.next();
    if (done) return value;
    if (getNowMs() >= sliceEndMs) {
      onProgress(value);
      await yieldToEventLoop();
      sliceEndMs = getNowMs() + SLICE_DURATION_MS;
    }
  }
  return null;
}
