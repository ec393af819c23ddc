import { isRotationEnded } from '@daymoon/domain';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AddRow } from '../../components/AddRow.js';
import { Button } from '../../components/Button.js';
import { IconTile } from '../../components/IconTile.js';
import { ListRow } from '../../components/ListRow.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { RowGroup, Section } from '../../components/Section.js';
import { SPACING } from '../../constants/tokens.js';
import { useClock } from '../../contexts/ClockContext.js';
import { useRecords } from '../../contexts/StoreContext.js';
import { useSyncRefreshControl } from '../../hooks/useSyncRefreshControl.js';
import { t } from '../../i18n/index.js';
import { RotationCard } from './rotations/RotationCard.js';
import { TemplateRow } from './templates/TemplateRow.js';
import { WorkDisabledNotice } from './WorkDisabledNotice.js';

const LINKS = [
  { routeName: 'PaySettings', textKey: 'shifts.tab.pay', icon: 'cash', colorRole: 'secondary' },
  { routeName: 'TimeOffOverview', textKey: 'shifts.tab.timeOff', icon: 'beach', colorRole: 'tertiary' },
  { routeName: 'ExportShifts', textKey: 'shifts.tab.export', icon: 'export-variant', colorRole: 'primary' },
];

export function ShiftsScreen({ navigation }) {
  const { colors } = useTheme();
  const templates = useRecords('shiftTemplates');
  const { today } = useClock();
  const rotations = [...useRecords('rotations')].sort(
    (first, second) => isRotationEnded(first, today) - isRotationEnded(second, today),
  );
  const refreshControl = useSyncRefreshControl();

  return (
    <Screen header={<ScreenHeader title={t('common.tabs.shifts')} />} scrollViewProps={{ refreshControl }}>
      <WorkDisabledNotice />
      <View style={styles.actions}>
        <Button
          icon="calendar-multiselect"
          onPress={() => navigation.navigate('BulkShifts')}
          style={styles.action}
        >
          {t('shifts.addShifts')}
        </Button>
        <Button
          mode="outlined"
          icon="file-import-outline"
          onPress={() => navigation.navigate('ImportRoster')}
          style={styles.action}
        >
          {t('shifts.importRoster')}
        </Button>
      </View>

      <RowGroup title={t('shifts.tab.templates')}>
        {templates.map((template) => (
          <TemplateRow
            key={template.id}
            template={template}
            onPress={() => navigation.navigate('ShiftTemplateEditor', { templateId: template.id })}
          />
        ))}
        <AddRow
          title={t('shifts.template.new')}
          subtitle={templates.length === 0 && t('shifts.tab.noTemplates')}
          onPress={() => navigation.navigate('ShiftTemplateEditor')}
        />
      </RowGroup>

      <Section title={t('shifts.tab.rotations')}>
        {rotations.map((rotation) => (
          <RotationCard
            key={rotation.id}
            rotation={rotation}
            onPress={() => navigation.navigate('RotationEditor', { rotationId: rotation.id })}
          />
        ))}
        <RowGroup>
          <AddRow
            icon="autorenew"
            title={t('shifts.rotation.new')}
            subtitle={rotations.length === 0 && t('shifts.tab.noRotations')}
            onPress={() => navigation.navigate('RotationEditor')}
          />
        </RowGroup>
      </Section>

      <RowGroup title={t('shifts.tab.more')}>
        {LINKS.map(({ routeName, textKey, icon, colorRole }) => (
          <ListRow
            key={routeName}
            left={<IconTile icon={icon} color={colors[colorRole]} />}
            title={t(`${textKey}.title`)}
            subtitle={t(`${textKey}.subtitle`)}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
