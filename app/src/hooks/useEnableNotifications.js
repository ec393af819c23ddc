import { useServices } from '../contexts/ServicesContext.js';
import { useUpdateSettings } from './useCommit.js';

/**
 * Returns `enableNotifications(fields)`, which asks for permission and, if it is granted, stores the
 * settings `fields`. It resolves to whether permission was granted.
 */
export function useEnableNotifications() {
  const { notifications } = useServices();
  const updateSettings = useUpdateSettings();

  return async (fields) => {
    const pushToken = await notifications.requestPermission();
    await updateSettings(pushToken ? { ...fields, pushToken } : { pushToken });
    return pushToken !== null;
  };
}
