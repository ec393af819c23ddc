import { getSharedEventsKey, parseQueryKey } from './queries.js';
import { MAX_CACHE_BYTES, serializeCache } from './serializeCache.js';

const OFFLINE_MONTHS = ['2027-01', '2027-02'];

/** `sizeRatio` is the query's part of `MAX_CACHE_BYTES`. The euro sign takes 3 bytes in UTF-8. */
function buildQuery(month, sizeRatio) {
  const data = '€'.repeat((MAX_CACHE_BYTES * sizeRatio) / 3);
  return { queryKey: [...getSharedEventsKey('user', 'share'), month], state: { data } };
}

function listRetainedMonths(queries) {
  const { clientState } = JSON.parse(serializeCache({ clientState: { queries } }, OFFLINE_MONTHS));
  return clientState.queries.map(({ queryKey }) => parseQueryKey(queryKey).month);
}

test('retains the offline months before other months', () => {
  const queries = ['2026-12', '2027-03', '2027-02', '2027-01'].map((month) => buildQuery(month, 0.4));

  expect(listRetainedMonths(queries)).toEqual(OFFLINE_MONTHS);
});

test('an oversized query does not displace smaller ones', () => {
  expect(listRetainedMonths([buildQuery('2027-01', 1.1), buildQuery('2027-02', 0.1)])).toEqual(['2027-02']);
});
