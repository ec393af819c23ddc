import { formatAmountInput, NIGHT_END_TIME, NIGHT_START_TIME } from '@daymoon/domain';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { InputRow } from '../../../components/InputRow.js';
import { RowGroup } from '../../../components/Section.js';
import { SelectRow } from '../../../components/SelectRow.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { t } from '../../../i18n/index.js';
import { useCurrencies } from './useCurrencies.js';

const EXAMPLE_RATE_MINOR_UNITS = 1850;
const EXAMPLE_PREMIUM_MINOR_UNITS = 250;

export function RateFields({ control }) {
  const { formatTimeRange } = useTimeFormat();
  const { value: currency, onChange: setCurrency } = useController({ control, name: 'currency' }).field;
  const currencyNames = t('pay.currencies');
  const currencyOptions = useCurrencies().map((code) => ({
    value: code,
    title: code,
    subtitle: currencyNames[code],
  }));

  const amountProps = {
    control,
    unit: currency,
    placeholder: formatAmountInput(0, currency),
    inputMode: 'decimal',
    style: styles.amountInput,
  };
  const rateError = t('pay.rules.errors.hourlyRate', {
    example: formatAmountInput(EXAMPLE_RATE_MINOR_UNITS, currency),
  });
  const premiumError = t('pay.rules.errors.premium', {
    example: formatAmountInput(EXAMPLE_PREMIUM_MINOR_UNITS, currency),
  });

  return (
    <>
      <RowGroup>
        <InputRow
          {...amountProps}
          name="hourlyRate"
          title={t('pay.rules.hourlyRate')}
          errorText={rateError}
        />
        <SelectRow
          title={t('pay.rules.currency')}
          options={currencyOptions}
          value={currency}
          onChange={setCurrency}
        />
      </RowGroup>
      <RowGroup title={t('pay.rules.premiums')}>
        <InputRow
          {...amountProps}
          name="nightPremium"
          title={t('pay.rules.nightPremium')}
          subtitle={formatTimeRange(NIGHT_START_TIME, NIGHT_END_TIME)}
          errorText={premiumError}
        />
        <InputRow
          {...amountProps}
          name="weekendPremium"
          title={t('pay.rules.weekendPremium')}
          subtitle={t('pay.rules.weekendHint')}
          errorText={premiumError}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({ amountInput: { width: 92 } });
