import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button.js';
import { Sheet } from '../../components/Sheet.js';
import { SPACING } from '../../constants/tokens.js';
import { useClock } from '../../contexts/ClockContext.js';
import { formatShortDate } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { DateOptions } from './swaps/DateOptions.js';
import { DayOffOptions } from './swaps/DayOffOptions.js';
import { TemplateOptions } from './swaps/TemplateOptions.js';

const ACTIONS = [
  { name: 'change', icon: 'swap-horizontal', Options: TemplateOptions },
  { name: 'move', icon: 'calendar-arrow-right', Options: DateOptions },
  { name: 'dayOff', icon: 'beach', Options: DayOffOptions },
];

/** The Change, Move and Day off buttons of one shift. */
export function ShiftActions({ occurrence }) {
  const { today } = useClock();
  const [sheet, setSheet] = useState({ action: ACTIONS[0], isVisible: false });
  const { name, Options } = sheet.action;
  const titleValues = { title: occurrence.event.title, date: formatShortDate(occurrence.date, today) };

  // Saving can unmount this component, so it waits until the sheet has closed.
  const closeSheet = (onHidden) => setSheet({ ...sheet, isVisible: false, onHidden });

  return (
    <View style={styles.actions}>
      {ACTIONS.map((action) => (
        <Button
          key={action.name}
          mode="contained-tonal"
          compact
          icon={action.icon}
          onPress={() => setSheet({ action, isVisible: true })}
          style={styles.action}
          labelStyle={styles.label}
        >
          {t(`shifts.swap.${action.name}`)}
        </Button>
      ))}
      <Sheet
        isVisible={sheet.isVisible}
        title={t(`shifts.swap.${name}Title`, titleValues)}
        isPadded={false}
        onClose={() => closeSheet(sheet.onHidden)}
        onHidden={sheet.onHidden}
      >
        <Options occurrence={occurrence} onSelect={closeSheet} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
  label: { marginLeft: SPACING.xs, marginRight: SPACING.sm },
});
