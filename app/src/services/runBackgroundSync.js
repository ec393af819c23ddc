/** The background task: it syncs and refills the notification schedule. Resolves to `true` on success. */
export async function runBackgroundSync({ session, sync, notifications }) {
  await session.load();
  if (session.getState().loadError) return false;
  await sync.requestSync();
  await notifications.refreshSchedule();
  return !sync.getState().error && !notifications.getState().error;
}
