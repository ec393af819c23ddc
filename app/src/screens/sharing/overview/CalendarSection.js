import { Fragment } from 'react';
import { Divider } from 'react-native-paper';

import { CalendarTile } from '../../../components/CalendarTile.js';
import { RowGroup } from '../../../components/Section.js';
import { SwitchRow } from '../../../components/SwitchRow.js';
import { useRecords } from '../../../contexts/StoreContext.js';
import { useOutgoingShares } from '../../../hooks/useShares.js';
import { t } from '../../../i18n/index.js';
import { isActiveShare } from '../../../services/sharing/shareSelectors.js';
import { getRecipientName } from '../shareTexts.js';
import { useEndShares } from '../useEndShares.js';
import { CappedList } from './CappedList.js';
import { RecipientRow } from './RecipientRow.js';

function CalendarRows({ calendar, shares, onInvite, onShowInviteCode }) {
  const endShares = useEndShares();
  const activeShares = shares.filter(isActiveShare);

  function revokeShares(selectedShares) {
    const values = {
      calendar: calendar.name,
      name: getRecipientName(selectedShares[0]),
      count: selectedShares.length,
    };
    endShares(selectedShares, {
      action: 'revoke',
      confirmation: {
        title: t('sharing.calendars.revokeTitle', values),
        message: t('sharing.calendars.revokeMessage', values),
        label: t('sharing.calendars.revoke'),
      },
      message: t('sharing.calendars.revoked', values),
    });
  }

  function removeRecipient(share) {
    // Revoking a declined share only takes it off the list.
    if (isActiveShare(share)) revokeShares([share]);
    else endShares([share], { action: 'revoke' });
  }

  return (
    <>
      <SwitchRow
        left={<CalendarTile calendarId={calendar.id} color={calendar.color} />}
        title={calendar.name}
        subtitle={t('common.calendarField.audience', { count: activeShares.length })}
        isOn={activeShares.length > 0}
        onChange={(isOn) => (isOn ? onInvite({ calendarId: calendar.id }) : revokeShares(activeShares))}
      />
      <CappedList
        items={shares}
        initialCount={5}
        renderItem={(share) => (
          <Fragment key={share.id}>
            <Divider bold horizontalInset />
            <RecipientRow share={share} onRemove={removeRecipient} onShowInviteCode={onShowInviteCode} />
          </Fragment>
        )}
      />
    </>
  );
}

/** Lists the user's calendars, each with its share switch and its recipients. */
export function CalendarSection({ onInvite, onShowInviteCode }) {
  const calendars = useRecords('calendars');
  const shares = useOutgoingShares().filter(({ status }) => status !== 'revoked');

  return (
    <RowGroup title={t('sharing.calendars.title')}>
      {calendars.map((calendar) => (
        <CalendarRows
          key={calendar.id}
          calendar={calendar}
          shares={shares.filter(({ calendarId }) => calendarId === calendar.id)}
          onInvite={onInvite}
          onShowInviteCode={onShowInviteCode}
        />
      ))}
    </RowGroup>
  );
}
