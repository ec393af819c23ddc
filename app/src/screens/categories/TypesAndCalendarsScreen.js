import { createPutChange, getDefaultCalendar, isHealthType } from '@daymoon/domain';
import { useNavigation } from '@react-navigation/native';
import { Pressable, StyleSheet } from 'react-native';

import { AddRow } from '../../components/AddRow.js';
import { ListRow } from '../../components/ListRow.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { SecondaryText } from '../../components/SecondaryText.js';
import { RowGroup } from '../../components/Section.js';
import { SwitchIndicator } from '../../components/SwitchIndicator.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/tokens.js';
import { useRecords } from '../../contexts/StoreContext.js';
import { useCommit } from '../../hooks/useCommit.js';
import { useActiveOutgoingShares } from '../../hooks/useShares.js';
import { joinDetails } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { describeAudienceSize } from './audience.js';
import { CategoryTile } from './CategoryTile.js';

function EventTypeRow({ eventType }) {
  const { id, kind, name, enabled, isHabit } = eventType;
  const navigation = useNavigation();
  const commit = useCommit();
  const toggleType = () => commit(() => [createPutChange('eventTypes', { ...eventType, enabled: !enabled })]);
  const rowProps = { left: <CategoryTile category={eventType} />, title: name };

  if (kind !== 'custom') {
    const subtitle = isHealthType(eventType) && t('categories.types.health');
    return <SwitchRow {...rowProps} subtitle={subtitle} isOn={enabled} onChange={toggleType} />;
  }
  return (
    <ListRow
      {...rowProps}
      subtitle={isHabit && t('categories.types.habit')}
      onPress={() => navigation.navigate('EventTypeEditor', { typeId: id })}
    >
      <Pressable
        role="switch"
        aria-label={t('categories.types.show', { name })}
        aria-checked={enabled}
        onPress={toggleType}
        style={styles.switch}
      >
        <SwitchIndicator isOn={enabled} />
      </Pressable>
    </ListRow>
  );
}

export function TypesAndCalendarsScreen({ navigation }) {
  const eventTypes = useRecords('eventTypes');
  const calendars = useRecords('calendars');
  const shares = useActiveOutgoingShares();
  const defaultCalendar = getDefaultCalendar(calendars);
  const customTypes = eventTypes.filter(({ kind }) => kind === 'custom');
  const renderTypeRow = (eventType) => <EventTypeRow key={eventType.id} eventType={eventType} />;

  return (
    <Screen header={<ScreenHeader title={t('categories.title')} exit="back" />}>
      <RowGroup title={t('categories.types.builtIn')}>
        {eventTypes.filter(({ kind }) => kind !== 'custom').map(renderTypeRow)}
      </RowGroup>
      <SecondaryText style={styles.hint}>{t('categories.types.hint')}</SecondaryText>
      <RowGroup title={t('categories.types.custom')}>
        {customTypes.map(renderTypeRow)}
        <AddRow
          title={t('categories.types.add')}
          subtitle={customTypes.length === 0 && t('categories.types.addHint')}
          onPress={() => navigation.navigate('EventTypeEditor')}
        />
      </RowGroup>
      <RowGroup title={t('categories.calendars.title')}>
        {calendars.map((calendar) => (
          <ListRow
            key={calendar.id}
            left={<CategoryTile category={calendar} />}
            title={calendar.name}
            subtitle={joinDetails([
              calendar === defaultCalendar && t('categories.calendars.default'),
              describeAudienceSize(shares, calendar.id),
            ])}
            onPress={() => navigation.navigate('CalendarEditor', { calendarId: calendar.id })}
          />
        ))}
        <AddRow title={t('categories.calendars.add')} onPress={() => navigation.navigate('CalendarEditor')} />
      </RowGroup>
      <SecondaryText style={styles.hint}>{t('categories.calendars.hint')}</SecondaryText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { marginHorizontal: SPACING.xs, marginTop: -SPACING.xs },
  switch: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.xs },
});
