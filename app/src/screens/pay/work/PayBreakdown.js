import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Footnote } from '../../../components/Footnote.js';
import { ListRow } from '../../../components/ListRow.js';
import { RowGroup } from '../../../components/Section.js';
import { SPACING } from '../../../constants/tokens.js';
import { formatDuration } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { formatMoney } from '../formatPay.js';
import { AmountRow } from './AmountRow.js';

/** Returns "6 h × $20.00 × 1.5". */
function formatCalculation({ minutes, rateMinorUnits, multiplier }, currency) {
  return [formatDuration(minutes), formatMoney(rateMinorUnits, currency), multiplier !== 1 && multiplier]
    .filter(Boolean)
    .join(' × ');
}

export function PayBreakdown({ pay: { calendarTotals, currencyTotals } }) {
  const navigation = useNavigation();
  const hasPay = calendarTotals.length > 0;
  const hasSharedCurrency = calendarTotals.length > currencyTotals.length;

  return (
    <>
      <RowGroup title={t('pay.detail.pay')}>
        {hasSharedCurrency && (
          <View style={styles.block}>
            {currencyTotals.map(({ currency, amountMinorUnits }) => (
              <AmountRow
                key={currency}
                isTotal
                label={t('pay.detail.allJobs', { currency })}
                amountMinorUnits={amountMinorUnits}
                currency={currency}
              />
            ))}
          </View>
        )}
        {calendarTotals.map((total) => (
          <CalendarPay key={total.calendar.id} total={total} />
        ))}
        <ListRow
          icon="cash"
          title={t(hasPay ? 'pay.settings.title' : 'pay.work.addPay')}
          subtitle={!hasPay && t('pay.detail.addPayHint')}
          onPress={() => navigation.navigate('PaySettings')}
        />
      </RowGroup>
      {hasPay && <Footnote icon="information-outline">{t('pay.detail.disclaimer')}</Footnote>}
    </>
  );
}

function CalendarPay({ total: { calendar, currency, lines, amountMinorUnits } }) {
  return (
    <View style={styles.block}>
      <AmountRow isTotal label={calendar.name} amountMinorUnits={amountMinorUnits} currency={currency} />
      {lines.map((line) => (
        <AmountRow
          key={`${line.kind}:${line.multiplier}`}
          label={t(`pay.lineKinds.${line.kind}`)}
          detail={formatCalculation(line, currency)}
          amountMinorUnits={line.amountMinorUnits}
          currency={currency}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ block: { gap: SPACING.sm, padding: SPACING.lg } });
