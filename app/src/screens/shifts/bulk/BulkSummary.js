import { listReplacedOccurrences, MAX_BULK_DAYS } from '@daymoon/domain';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Button } from '../../../components/Button.js';
import { SecondaryText } from '../../../components/SecondaryText.js';
import { CONTROL_MAX_FONT_SCALE, SPACING } from '../../../constants/tokens.js';
import { formatDuration, joinDetails } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';

function describePreview({ selectedShifts, shifts, conflicts, paidMinutes }, resolution) {
  if (selectedShifts.length === 0) {
    return {
      title: t('shifts.bulk.noSelection'),
      details: t('shifts.bulk.noSelectionHint', { count: MAX_BULK_DAYS }),
    };
  }
  if (shifts.length === 0) {
    return { title: t('shifts.bulk.allSkipped'), details: t('shifts.bulk.allSkippedHint') };
  }
  const conflictText =
    resolution === 'skip'
      ? t('shifts.bulk.skippedCount', { count: conflicts.length })
      : t('shifts.bulk.replacedCount', { count: listReplacedOccurrences(conflicts).length });
  return {
    title: t('shifts.shiftCount', { count: shifts.length }),
    details: joinDetails([
      t('shifts.paidDuration', { duration: formatDuration(paidMinutes) }),
      conflicts.length > 0 && conflictText,
    ]),
  };
}

/** The live count and hours of a batch, beside the button that saves it. */
export function BulkSummary({ preview, resolution, isSubmitting, onSubmit }) {
  const { title, details } = describePreview(preview, resolution);
  return (
    <View style={styles.summary}>
      <View aria-live="polite" style={styles.texts}>
        <Text variant="titleMedium" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
          {title}
        </Text>
        <SecondaryText maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>{details}</SecondaryText>
      </View>
      <Button disabled={isSubmitting || preview.shifts.length === 0} onPress={onSubmit}>
        {t('shifts.addShifts')}
      </Button>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
