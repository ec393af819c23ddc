import { useNavigation } from '@react-navigation/native';

import { Button } from '../../../components/Button.js';
import { CalendarTile } from '../../../components/CalendarTile.js';
import { ListRow } from '../../../components/ListRow.js';
import { RowGroup } from '../../../components/Section.js';
import { t } from '../../../i18n/index.js';
import { useEndShares } from '../useEndShares.js';

export function IncomingShareList({ owner }) {
  const navigation = useNavigation();
  const endShares = useEndShares();

  async function leaveShare(share) {
    const values = { name: owner.name, calendar: share.calendarName };
    const hasLeft = await endShares([share], {
      action: 'decline',
      confirmation: {
        title: t('sharing.view.leaveTitle', values),
        message: t('sharing.view.leaveMessage', values),
        label: t('sharing.view.leave'),
      },
      message: t('sharing.view.left', values),
    });
    if (hasLeft && owner.shares.length === 1 && navigation.isFocused()) navigation.goBack();
  }

  return (
    <RowGroup title={t('sharing.view.calendars')}>
      {owner.shares.map((share) => (
        <ListRow
          key={share.id}
          left={<CalendarTile calendarId={share.calendarId} color={share.calendarColor} />}
          title={share.calendarName}
          subtitle={t(`sharing.detailLevels.${share.detailLevel}`)}
        >
          <Button
            mode="text"
            isDestructive
            accessibilityLabel={t('sharing.view.leaveLabel', { calendar: share.calendarName })}
            onPress={() => leaveShare(share)}
          >
            {t('sharing.view.leave')}
          </Button>
        </ListRow>
      ))}
    </RowGroup>
  );
}
