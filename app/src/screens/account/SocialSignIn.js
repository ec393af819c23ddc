import { QueryClient, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Divider, useTheme } from 'react-native-paper';

import { Button } from '../../components/Button.js';
import { Notice } from '../../components/Notice.js';
import { SecondaryText } from '../../components/SecondaryText.js';
import { SPACING } from '../../constants/tokens.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { t } from '../../i18n/index.js';
import { ApiError } from '../../services/api/createApiClient.js';
import { requestSocialSignIn } from '../../services/session/accountRequests.js';
import { getErrorText } from './errorTexts.js';

const ICONS_BY_PROVIDER_ID = { apple: 'apple', google: 'google' };

/** App Store guideline 4.8 allows Google sign-in only together with Sign in with Apple. */
function selectProviders({ providers }) {
  const isGoogleAllowed = Platform.OS !== 'ios' || providers.some(({ id }) => id === 'apple');
  return providers.filter(({ id }) => id !== 'google' || isGoogleAllowed);
}

/** Uses its own client, because the app's query cache holds only the current account's data. */
function useIdentityProviders(isOnline) {
  const { publicApi } = useServices().session;
  const [queryClient] = useState(() => new QueryClient());
  const queryOptions = {
    queryKey: ['identityProviders'],
    queryFn: () => publicApi.request('GET', '/auth/providers'),
    select: selectProviders,
    enabled: isOnline,
    networkMode: 'always',
    retry: false,
  };
  return useQuery(queryOptions, queryClient);
}

function getSocialErrorText(error, { name }) {
  if (error.code === 'email_taken') return t('account.social.emailTaken');
  return error instanceof ApiError ? getErrorText(error) : t('account.social.failed', { name });
}

/** One button for each identity provider that the server has configured. */
export function SocialSignIn({ flow, isOnline }) {
  const { colors } = useTheme();
  const services = useServices();
  const [errorText, setErrorText] = useState(null);
  const { data: providers, isLoadingError, refetch } = useIdentityProviders(isOnline);

  function signInWithProvider(provider) {
    setErrorText(null);
    flow
      .authenticate(() => requestSocialSignIn(services, provider))
      .catch((error) => setErrorText(getSocialErrorText(error, provider)));
  }

  if (isLoadingError && isOnline) {
    return (
      <Notice message={t('account.social.loadFailed')}>
        <Button mode="outlined" icon="refresh" onPress={() => refetch()}>
          {t('common.retry')}
        </Button>
      </Notice>
    );
  }
  if (!providers?.length) return null;

  const divider = <Divider style={[styles.divider, { backgroundColor: colors.outline }]} />;
  return (
    <>
      <View style={styles.separator}>
        {divider}
        <SecondaryText>{t('account.social.separator')}</SecondaryText>
        {divider}
      </View>
      {errorText && <Notice severity="error" message={errorText} />}
      {providers.map((provider) => (
        <Button
          key={provider.id}
          mode="outlined"
          icon={ICONS_BY_PROVIDER_ID[provider.id] ?? 'login'}
          disabled={flow.isBusy}
          onPress={() => signInWithProvider(provider)}
        >
          {t('account.social.continueWith', { name: provider.name })}
        </Button>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  separator: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  divider: { flex: 1, height: 1 },
});
