import { t } from '../i18n/index.js';
import { EmptyState } from './EmptyState.js';
import { Screen } from './Screen.js';

/** Replaces the whole app. `reason` is `loadFailed` or `crashed`. */
export function FatalError({ reason, onRetry, children }) {
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        title={t(`common.${reason}.title`)}
        message={t(`common.${reason}.message`)}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      />
      {children}
    </Screen>
  );
}
