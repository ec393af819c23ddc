import { createPutChange, PERIOD_TYPE_ID, POOP_TYPE_ID } from '@daymoon/domain';
import { useNavigation } from '@react-navigation/native';
import { useTheme } from 'react-native-paper';

import { IconTile } from '../../components/IconTile.js';
import { ListRow } from '../../components/ListRow.js';
import { RowGroup } from '../../components/Section.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { getAccentColor } from '../../constants/colors.js';
import { useRecord, useStore } from '../../contexts/StoreContext.js';
import { useCommit } from '../../hooks/useCommit.js';
import { t } from '../../i18n/index.js';

function EventTypeSwitch({ typeId }) {
  const theme = useTheme();
  const store = useStore();
  const commit = useCommit();
  const eventType = useRecord('eventTypes', typeId);
  if (!eventType) return null;

  function setEnabled(enabled) {
    commit(() => [createPutChange('eventTypes', { ...store.getRecord('eventTypes', typeId), enabled })], {
      message: enabled ? undefined : t('settings.tracking.disabled', { name: eventType.name }),
    });
  }

  return (
    <SwitchRow
      left={<IconTile icon={eventType.icon} color={getAccentColor(theme, eventType.color)} />}
      title={eventType.name}
      isOn={eventType.enabled}
      onChange={setEnabled}
    />
  );
}

export function TrackingSettings() {
  const { colors } = useTheme();
  const navigation = useNavigation();

  return (
    <RowGroup title={t('settings.tracking.title')}>
      <EventTypeSwitch typeId={PERIOD_TYPE_ID} />
      <EventTypeSwitch typeId={POOP_TYPE_ID} />
      <ListRow
        left={<IconTile icon="shape" color={colors.secondary} />}
        title={t('settings.tracking.typesAndCalendars')}
        onPress={() => navigation.navigate('TypesAndCalendars')}
      />
    </RowGroup>
  );
}
