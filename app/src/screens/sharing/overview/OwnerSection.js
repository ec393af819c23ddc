import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { Divider, useTheme } from 'react-native-paper';

import { Card } from '../../../components/Card.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { IconTile } from '../../../components/IconTile.js';
import { ListRow } from '../../../components/ListRow.js';
import { Section } from '../../../components/Section.js';
import { useActiveOutgoingShares, usePendingInviteCount, useShareOwners } from '../../../hooks/useShares.js';
import { t } from '../../../i18n/index.js';
import { CappedList } from './CappedList.js';
import { OwnerRow } from './OwnerRow.js';

function OwnerList({ owners, onInvite }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const recipientIds = new Set(useActiveOutgoingShares().map(({ recipientId }) => recipientId));

  function renderOwner(owner) {
    const shareBack = () => onInvite({ recipient: owner });
    return (
      <Fragment key={owner.id}>
        <OwnerRow owner={owner} onShareBack={recipientIds.has(owner.id) ? null : shareBack} />
        <Divider bold horizontalInset />
      </Fragment>
    );
  }

  return (
    <>
      <CappedList items={owners} initialCount={8} renderItem={renderOwner} />
      <ListRow
        left={<IconTile icon="calendar-search" color={colors.onFreeTime} backgroundColor={colors.freeTime} />}
        title={t('sharing.findTime.title')}
        subtitle={t('sharing.findTime.subtitle')}
        onPress={() => navigation.navigate('FindTime')}
      />
    </>
  );
}

/** Lists the people whose calendars the user can see. */
export function OwnerSection({ onInvite }) {
  const owners = useShareOwners('accepted');
  const hasPendingInvite = usePendingInviteCount() > 0;
  if (owners.length === 0 && hasPendingInvite) return null;

  return (
    <Section title={t('sharing.owners.title')}>
      <Card>
        {owners.length > 0 ? (
          <OwnerList owners={owners} onInvite={onInvite} />
        ) : (
          <EmptyState
            icon="account-multiple"
            title={t('sharing.owners.emptyTitle')}
            message={t('sharing.owners.emptyMessage')}
            action={{ label: t('sharing.owners.emptyAction'), onPress: () => onInvite() }}
          />
        )}
      </Card>
    </Section>
  );
}
