import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDecimal } from '../lib/money';
import { useUserScope } from './useAppContext';
import { useAppLock } from './useAppLock';
import { useIsOnline } from './useConnection';
import { useFormatters } from './useFormatters';
import { useResource } from './useResource';

/** data is the payslips, latest first. One that was e-mailed since the last fetch has the address as mailedTo. */
export function usePayslips() {
  const { cache } = useUserScope();
  const isOnline = useIsOnline();
  const { isLocked } = useAppLock();

  useEffect(() => {
    // A refresh never prefetches payslips, so a screen that was opened offline asks again on reconnection.
    if (isOnline && !isLocked && cache.getData('payslips') === undefined) {
      cache.queryClient.prefetchQuery(cache.getQueryOptions('payslips'));
    }
  }, [cache, isOnline, isLocked]);

  return useResource('payslips');
}

export function usePayFormatters() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const separators = { groupSeparator: t('common.groupSeparator'), decimalSeparator: t('common.decimalSeparator') };
  const formatAmount = (amount) => formatDecimal(amount, separators);
  const formatMoney = (amount, currency) => `${currency} ${formatAmount(amount)}`;

  return {
    formatAmount,
    formatMoney,
    formatRate: (rate, fromCurrency, toCurrency) => `1 ${fromCurrency} = ${formatAmount(rate)} ${toCurrency}`,
    formatPeriod: (period, pattern = 'MMMM YYYY') => formatDate(`${period}-01`, pattern),
  };
}
