import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useSession } from '../contexts/ServicesContext.js';
import { getSharesKey } from '../services/sharing/queries.js';
import {
  groupSharesByOwner,
  isActiveShare,
  listIncomingShares,
  listOutgoingShares,
} from '../services/sharing/shareSelectors.js';

/** `shares` is the last synced list, also offline, or `undefined` until the account's first sync. */
function useShareList() {
  const userId = useSession().user?.id ?? null;
  const { data: shares } = useQuery({ queryKey: getSharesKey(userId), queryFn: skipToken });
  return { userId, shares };
}

export function useHasLoadedShares() {
  return useShareList().shares !== undefined;
}

/** Returns the shares of the user's own calendars, ended ones included. */
export function useOutgoingShares() {
  const { userId, shares } = useShareList();
  return useMemo(() => listOutgoingShares(shares ?? [], userId), [shares, userId]);
}

/** Returns the pending and accepted shares of the user's own calendars. */
export function useActiveOutgoingShares() {
  const shares = useOutgoingShares();
  return useMemo(() => shares.filter(isActiveShare), [shares]);
}

/** Returns `{ id, name, email, shares }` for each owner of incoming shares with `status`. */
export function useShareOwners(status) {
  const { userId, shares } = useShareList();
  return useMemo(
    () => groupSharesByOwner(listIncomingShares(shares ?? [], userId, status)),
    [shares, userId, status],
  );
}

/** One owner's pending shares count as one invite. */
export function usePendingInviteCount() {
  return useShareOwners('pending').length;
}
