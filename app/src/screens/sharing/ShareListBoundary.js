import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { EmptyState } from '../../components/EmptyState.js';
import { useObservable, useServices, useSession } from '../../contexts/ServicesContext.js';
import { useHasLoadedShares } from '../../hooks/useShares.js';
import { t } from '../../i18n/index.js';

function SignInPrompt() {
  const navigation = useNavigation();
  const textKey = useSession().user ? 'sharing.sessionExpired' : 'sharing.signedOut';
  return (
    <EmptyState
      icon="account-multiple"
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
      action={{ label: t('sharing.signedOut.action'), onPress: () => navigation.navigate('SignIn') }}
    />
  );
}

function FirstSyncStatus() {
  const { sync } = useServices();
  const { error, isSyncing } = useObservable(sync);
  if (isSyncing || !error)
    return <ActivityIndicator aria-label={t('common.loading')} style={styles.spinner} />;
  return (
    <EmptyState
      icon="cloud-off-outline"
      title={t('sharing.loadFailed.title')}
      message={t('sharing.loadFailed.message')}
      action={{ label: t('common.retry'), onPress: sync.requestSync }}
    />
  );
}

/** Renders `children` once the user is signed in and the share list is known. */
export function ShareListBoundary({ children }) {
  const { api } = useSession();
  const hasLoadedShares = useHasLoadedShares();
  if (!api) return <SignInPrompt />;
  return hasLoadedShares ? children : <FirstSyncStatus />;
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1 } });
