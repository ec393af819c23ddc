import { useNavigation } from '@react-navigation/native';

import { Avatar } from '../../components/Avatar.js';
import { Card } from '../../components/Card.js';
import { IconTile } from '../../components/IconTile.js';
import { ListRow } from '../../components/ListRow.js';
import { useSession } from '../../contexts/ServicesContext.js';
import { joinDetails } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { SyncProgressBar } from './SyncProgressBar.js';
import { useSyncStatus } from './useSyncStatus.js';

function SignedInRow({ user, onPress }) {
  const { title, detail, syncState } = useSyncStatus();
  return (
    <>
      <ListRow
        left={<Avatar name={user.displayName} />}
        title={user.displayName}
        subtitle={joinDetails([title, detail])}
        onPress={onPress}
      />
      <SyncProgressBar progress={syncState.progress} />
    </>
  );
}

/** The first card of the Settings tab: the account with its sync status, or the way to sign in. */
export function AccountCard() {
  const navigation = useNavigation();
  const { user } = useSession();

  return (
    <Card>
      {user ? (
        <SignedInRow user={user} onPress={() => navigation.navigate('Account')} />
      ) : (
        <ListRow
          left={<IconTile icon="account" />}
          title={t('account.modes.signIn')}
          subtitle={t('account.signIn.benefit')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
    </Card>
  );
}
