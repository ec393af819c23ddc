import { Linking } from 'react-native';

import { Button } from '../../components/Button.js';
import { Notice } from '../../components/Notice.js';
import { useObservable, useServices } from '../../contexts/ServicesContext.js';
import { useEnableNotifications } from '../../hooks/useEnableNotifications.js';
import { t } from '../../i18n/index.js';

/** Says why notifications cannot arrive. Settings sync between devices, but the permission does not. */
export function PermissionNotice({ hasEnabledSetting }) {
  const { notifications } = useServices();
  const { permissionStatus, error } = useObservable(notifications);
  const enableNotifications = useEnableNotifications();

  if (error) {
    return (
      <Notice severity="error" title={t('notifications.failed')}>
        <Button mode="outlined" onPress={notifications.refreshSchedule}>
          {t('common.retry')}
        </Button>
      </Notice>
    );
  }
  if (permissionStatus === 'denied') {
    return (
      <Notice icon="bell-off" title={t('notifications.denied')}>
        <Button mode="outlined" onPress={() => Linking.openSettings()}>
          {t('notifications.openSettings')}
        </Button>
      </Notice>
    );
  }
  if (permissionStatus === 'undetermined' && hasEnabledSetting) {
    return (
      <Notice severity="info" icon="bell" title={t('notifications.undetermined')}>
        <Button mode="outlined" onPress={() => enableNotifications({})}>
          {t('notifications.allow')}
        </Button>
      </Notice>
    );
  }
  return null;
}
