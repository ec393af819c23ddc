import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Button } from '../../components/Button.js';
import { Footnote } from '../../components/Footnote.js';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { SecondaryText } from '../../components/SecondaryText.js';
import { useObservable, useServices, useSession } from '../../contexts/ServicesContext.js';
import { useSyncRefreshControl } from '../../hooks/useSyncRefreshControl.js';
import { t } from '../../i18n/index.js';
import { InviteSheet } from './invite/InviteSheet.js';
import { useInviteSheet } from './invite/useInviteSheet.js';
import { CalendarSection } from './overview/CalendarSection.js';
import { InboxSection } from './overview/InboxSection.js';
import { OwnerSection } from './overview/OwnerSection.js';
import { ShareListBoundary } from './ShareListBoundary.js';

/** A social account can have a relay address that its user does not know. */
function AccountAddress() {
  const { user } = useSession();
  return (
    <View>
      <SecondaryText style={styles.address}>{t('sharing.ownAddress')}</SecondaryText>
      <Text selectable variant="labelLarge" style={styles.address}>
        {user.email}
      </Text>
    </View>
  );
}

export function SharingScreen() {
  const { api } = useSession();
  const { isOnline } = useObservable(useServices().adapters.networkStatus);
  const refreshControl = useSyncRefreshControl();
  const { openInvite, openInviteCode, sheetProps } = useInviteSheet();

  const header = (
    <ScreenHeader title={t('common.tabs.sharing')}>
      {api && (
        <Button icon="account-plus" onPress={() => openInvite()}>
          {t('sharing.invite.open')}
        </Button>
      )}
    </ScreenHeader>
  );

  return (
    <>
      <Screen header={header} scrollViewProps={{ refreshControl }}>
        <ShareListBoundary>
          {!isOnline && <Notice icon="cloud-off-outline" message={t('sharing.offline')} />}
          <InboxSection />
          <OwnerSection onInvite={openInvite} />
          <CalendarSection onInvite={openInvite} onShowInviteCode={openInviteCode} />
          <Footnote icon="lock-outline">{t('sharing.privacy')}</Footnote>
          <AccountAddress />
        </ShareListBoundary>
      </Screen>
      {api && <InviteSheet {...sheetProps} />}
    </>
  );
}

const styles = StyleSheet.create({ address: { textAlign: 'center' } });
