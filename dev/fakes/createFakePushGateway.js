/**
 * Records its calls in `calls`, and immediate notifications in `presentedNotifications`.
 * `permission.status` is the current permission, and `permission.promptResult` the answer to a
 * prompt. `emitMessage` simulates a tap; without a handler it is kept, as on a cold start.
 */
export function createFakePushGateway({ status = 'undetermined', promptResult = 'granted' } = {}) {
  const permission = { status, promptResult };
  const calls = [];
  const presentedNotifications = [];
  const pendingById = new Map();
  const undeliveredMessages = [];
  const handlers = new Set();

  return {
    permission,
    calls,
    presentedNotifications,
    getPermissionStatus: async () => permission.status,
    listPending: async () => [...pendingById.values()],

    async register() {
      calls.push({ method: 'register' });
      if (permission.status === 'undetermined') permission.status = permission.promptResult;
      return permission.status === 'granted' ? 'fake-installation-id' : null;
    },

    async schedule(notification) {
      calls.push({ method: 'schedule', notification });
      if (notification.atMs === null) presentedNotifications.push(notification);
      else pendingById.set(notification.id, notification);
    },

    async cancel(id) {
      calls.push({ method: 'cancel', id });
      pendingById.delete(id);
    },

    onReceive(handler) {
      handlers.add(handler);
      undeliveredMessages.splice(0).forEach(handler);
      return () => handlers.delete(handler);
    },

    emitMessage(notification) {
      if (handlers.size === 0) undeliveredMessages.push(notification);
      handlers.forEach((handler) => handler(notification));
    },
  };
}
