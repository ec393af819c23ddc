/**
 * Runs in the page and shifts its clock by `offsetMs`. Playwright's own clock replaces `Date` with a
 * constructor that cannot be subclassed, which makes `UTCDate` use local time.
 */
export function offsetClock(offsetMs) {
  const getSystemNowMs = Date.now;
  Date.now = () => getSystemNowMs() + offsetMs;
  globalThis.Date = new Proxy(Date, {
    construct: (target, args, newTarget) =>
      Reflect.construct(target, args.length > 0 ? args : [Date.now()], newTarget),
  });
}
