import { randomUUID } from 'expo-crypto';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { t } from '../i18n/index.js';

const INSTALLATION_ID_KEY = 'daymoon/installationId';

// Each notification kind has an Android channel with the same id.
const IMPORTANCE_BY_KIND = {
  shiftReminder: Notifications.AndroidImportance.HIGH,
  share: Notifications.AndroidImportance.DEFAULT,
  cycleInsight: Notifications.AndroidImportance.LOW,
  quote: Notifications.AndroidImportance.LOW,
};

// These arrive in the daytime, when a night worker may be asleep.
const SILENT_KINDS = ['cycleInsight', 'quote'];

// On Android, `shouldPlaySound: false` would also suppress the banner.
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

async function ensureChannel(kind) {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(kind, {
    name: t(`notifications.${kind}.setting`),
    importance: IMPORTANCE_BY_KIND[kind],
  });
}

async function scheduleNotification(notification) {
  const { id, kind, atMs, title, body } = notification;
  const dateTrigger =
    atMs === null ? {} : { type: Notifications.SchedulableTriggerInputTypes.DATE, date: atMs };
  await ensureChannel(kind);
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: !SILENT_KINDS.includes(kind), data: { notification } },
    trigger: { ...dateTrigger, channelId: kind },
  });
}

function readNotification({ identifier, content }) {
  return { ...content.data?.notification, id: identifier };
}

function addOpenListener(handler) {
  function handleResponse(response) {
    Notifications.clearLastNotificationResponse();
    handler(readNotification(response.notification.request));
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

/** Local notifications only: no push vendor is contacted, and the token is a random installation id. */
export function createPushGateway(keyValueStorage) {
  // Android reports `canAskAgain` after a first refusal, exactly as it does before any prompt.
  let wasRequestDenied = false;

  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  async function getPermissionStatus() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain && !wasRequestDenied ? 'undetermined' : 'denied';
  }

  async function getInstallationId() {
    const installationId = (await keyValueStorage.getItem(INSTALLATION_ID_KEY)) ?? randomUUID();
    await keyValueStorage.setItem(INSTALLATION_ID_KEY, installationId);
    return installationId;
  }

  return {
    getPermissionStatus,

    /** Prompts if necessary. Resolves to the installation id, or `null` without permission. */
    async register() {
      // Android 13 shows no prompt until a channel exists.
      await ensureChannel('shiftReminder');
      const { granted } = await Notifications.requestPermissionsAsync();
      wasRequestDenied = !granted;
      return granted ? getInstallationId() : null;
    },

    schedule: scheduleNotification,
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    listPending: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(readNotification),

    /** Calls `handler` with each notification that the user opens, including one that launched the app. */
    onReceive: addOpenListener,
  };
}
