import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Chip } from '../../../components/Chip.js';
import { TimeField } from '../../../components/DateTimeFields.js';
import { ListRow } from '../../../components/ListRow.js';
import { SecondaryText } from '../../../components/SecondaryText.js';
import { Sheet } from '../../../components/Sheet.js';
import { SwitchRow } from '../../../components/SwitchRow.js';
import { SPACING } from '../../../constants/tokens.js';
import { useSettings } from '../../../contexts/StoreContext.js';
import { useUpdateSettings } from '../../../hooks/useCommit.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { t } from '../../../i18n/index.js';

function FreeWindowFields() {
  const { freeWindowStart, freeWindowEnd, sleepAfterNightsEnabled } = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <>
      <SecondaryText variant="bodyMedium" style={styles.explanation}>
        {t('sharing.freeWindow.explanation')}
      </SecondaryText>
      <ListRow icon="clock-start" title={t('sharing.freeWindow.start')}>
        <TimeField
          label={t('sharing.freeWindow.start')}
          value={freeWindowStart}
          onChange={(time) => updateSettings({ freeWindowStart: time })}
        />
      </ListRow>
      <ListRow
        icon="clock-end"
        title={t('sharing.freeWindow.end')}
        subtitle={freeWindowEnd <= freeWindowStart && t('sharing.freeWindow.nextDay')}
      >
        <TimeField
          label={t('sharing.freeWindow.end')}
          value={freeWindowEnd}
          onChange={(time) => updateSettings({ freeWindowEnd: time })}
        />
      </ListRow>
      <SwitchRow
        icon="sleep"
        title={t('sharing.freeWindow.sleep')}
        subtitle={t('sharing.freeWindow.sleepHint')}
        isOn={sleepAfterNightsEnabled}
        onChange={(isOn) => updateSettings({ sleepAfterNightsEnabled: isOn })}
      />
    </>
  );
}

/** Shows the free window, and opens a sheet that saves each change to it at once. */
export function FreeWindowButton() {
  const { colors } = useTheme();
  const { freeWindowStart, freeWindowEnd, sleepAfterNightsEnabled } = useSettings();
  const times = useTimeFormat().formatTimeRange(freeWindowStart, freeWindowEnd);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Chip
        role="button"
        icon={sleepAfterNightsEnabled ? 'sleep' : 'tune-variant'}
        iconColor={colors.onSurfaceVariant}
        label={times}
        aria-label={`${t('sharing.freeWindow.title')}, ${times}`}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        isPadded={false}
        title={t('sharing.freeWindow.title')}
        onClose={() => setIsOpen(false)}
      >
        <FreeWindowFields />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ explanation: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm } });
