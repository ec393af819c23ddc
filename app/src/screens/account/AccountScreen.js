import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, Text, useTheme } from 'react-native-paper';

import { Avatar } from '../../components/Avatar.js';
import { ListRow } from '../../components/ListRow.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { SecondaryText } from '../../components/SecondaryText.js';
import { RowGroup } from '../../components/Section.js';
import { SPACING } from '../../constants/tokens.js';
import { useSession } from '../../contexts/ServicesContext.js';
import { t } from '../../i18n/index.js';
import { SyncSection } from './SyncSection.js';
import { useSignOut } from './useSignOut.js';

export function AccountScreen({ navigation }) {
  const { colors } = useTheme();
  const { user, api } = useSession();
  const { isExporting, confirmSignOut } = useSignOut();

  return (
    <Screen header={<ScreenHeader title={t('account.title')} exit="back" />}>
      <View style={styles.profile}>
        <Avatar name={user.displayName} size={72} />
        <Text variant="headlineSmall" numberOfLines={2} style={[styles.profileText, styles.name]}>
          {user.displayName}
        </Text>
        <SecondaryText selectable variant="bodyMedium" style={styles.profileText}>
          {user.email}
        </SecondaryText>
      </View>
      <SyncSection />
      {api && (
        <RowGroup title={t('account.details')}>
          <ListRow
            icon="account-edit-outline"
            title={t('account.nameEditor.title')}
            onPress={() => navigation.navigate('NameEditor')}
          />
          {user.hasPassword && (
            <ListRow
              icon="lock-outline"
              title={t('account.passwordEditor.title')}
              onPress={() => navigation.navigate('PasswordEditor')}
            />
          )}
        </RowGroup>
      )}
      <RowGroup>
        <ListRow
          icon="logout"
          title={t('account.signOut.open')}
          accessory={isExporting && <ActivityIndicator size={20} aria-label={t('common.loading')} />}
          disabled={isExporting}
          onPress={confirmSignOut}
        />
        {api && (
          <ListRow
            icon="trash-can-outline"
            title={t('account.deletion.title')}
            titleColor={colors.error}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        )}
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  profile: { alignItems: 'center', paddingVertical: SPACING.xs },
  profileText: { alignSelf: 'stretch', textAlign: 'center' },
  name: { marginTop: SPACING.sm },
});
