import { runInSlices } from './runInSlices.js';

function* generateSteps() {
  yield 0.25;
  yield 0.75;
  return 'result';
}

/** Runs `generateSteps` with a clock on which every step takes a whole slice. */
async function runSlowSteps(options) {
  let nowMs = 0;
  const result = runInSlices(generateSteps(), { ...options, getNowMs: () => (nowMs += 100) });
  await jest.runAllTimersAsync();
  return result;
}

test('reports the progress after each slice and resolves to the result', async () => {
  const onProgress = jest.fn();

  const result = await runSlowSteps({ signal: new AbortController().signal, onProgress });

  expect(onProgress.mock.calls).toEqual([[0.25], [0.75]]);
  expect(result).toBe('result');
});

test('runs no further step once aborted', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());

  const result = await runSlowSteps({ signal: controller.signal, onProgress });

  expect(onProgress).toHaveBeenCalledTimes(1);
  expect(result).toBeNull();
});
