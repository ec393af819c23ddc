/** Runs a generator without pausing, ignores the progress that it yields and returns its result. */
export function runToCompletion(generator) {
  let step = generator.next();
  while (!step.done) step = generator.next();
  return step.value;
}
