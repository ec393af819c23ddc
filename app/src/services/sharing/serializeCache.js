import { countDaysBetween } from '@daymoon/domain';

import { parseQueryKey } from './queries.js';

// The cache is one stored value, and Android cannot read a value above 2 MB.
export const MAX_CACHE_BYTES = 1_500_000;

const textEncoder = new TextEncoder();

/** Lower values are kept first: the share list, then `offlineMonths`, then other months by distance. */
function getRetentionRank({ queryKey }, offlineMonths) {
  const { month } = parseQueryKey(queryKey);
  if (!month) return -1;
  if (offlineMonths.includes(month)) return offlineMonths.indexOf(month);
  return Math.abs(countDaysBetween(`${offlineMonths[0]}-01`, `${month}-01`));
}

/** Returns the JSON of `persistedClient`, without the queries that exceed `MAX_CACHE_BYTES`. */
export function serializeCache(persistedClient, offlineMonths) {
  const { clientState } = persistedClient;
  const rankedQueries = [...clientState.queries].sort(
    (first, second) => getRetentionRank(first, offlineMonths) - getRetentionRank(second, offlineMonths),
  );

  const queries = [];
  let remainingBytes = MAX_CACHE_BYTES;
  for (const query of rankedQueries) {
    const byteCount = textEncoder.encode(JSON.stringify(query)).length;
    if (byteCount > remainingBytes) continue;
    queries.push(query);
    remainingBytes -= byteCount;
  }
  return JSON.stringify({ ...persistedClient, clientState: { ...clientState, queries } });
}
