// Derives views from the share list of `GET /sync`, which holds both directions.

export function isActiveShare({ status }) {
  return status === 'pending' || status === 'accepted';
}

export function listOutgoingShares(shares, userId) {
  return shares.filter(({ ownerId }) => ownerId === userId);
}

export function listIncomingShares(shares, userId, status) {
  return shares.filter((share) => share.recipientId === userId && share.status === status);
}

/** Returns one `{ id, name, email, shares }` for each owner, in the order of their first share. */
export function groupSharesByOwner(shares) {
  const ownersById = new Map();
  for (const share of shares) {
    const { ownerId: id, ownerName: name, ownerEmail: email } = share;
    if (!ownersById.has(id)) ownersById.set(id, { id, name, email, shares: [] });
    ownersById.get(id).shares.push(share);
  }
  return [...ownersById.values()];
}
