import { skipToken, useQuery } from '@tanstack/react-query';

import { useSession } from '../contexts/ServicesContext.js';
import { SHARES_QUERY_KEY } from '../contexts/SharingContext.js';

function useShares() {
  return useQuery({ queryKey: SHARES_QUERY_KEY, queryFn: skipToken }).data ?? [];
}

/** Returns the pending and accepted shares of the user's own calendars. */
export function useActiveOutgoingShares() {
  const { user } = useSession();
  return useShares().filter(
    ({ ownerId, status }) => ownerId === user?.id && ['pending', 'accepted'].includes(status),
  );
}

export function usePendingInviteCount() {
  const { user } = useSession();
  return useShares().filter(({ ownerId, status }) => ownerId !== user?.id && status === 'pending').length;
}
