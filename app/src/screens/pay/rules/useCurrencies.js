import { getLocales } from 'expo-localization';

import { useRecords } from '../../../contexts/StoreContext.js';
import { t } from '../../../i18n/index.js';

/** Lists currency codes, the likeliest first: those in use, the device's, then the ones with a name. */
export function useCurrencies() {
  const usedCurrencies = useRecords('calendars').map(({ payRules }) => payRules?.currency);
  const currencies = [...usedCurrencies, getLocales()[0].currencyCode, ...Object.keys(t('pay.currencies'))];
  return [...new Set(currencies.filter(Boolean))];
}
