import { useTranslation } from 'react-i18next';

import { useToday } from '../../hooks/useCalendar';
import { useFormatters } from '../../hooks/useFormatters';

/** Returns a function from an expiry date, or null, to "Valid until …", "Expired …" or "No expiry". */
export function useValidityText() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  return (expiryDate) =>
    expiryDate
      ? t(expiryDate < today ? 'validity.expiredOn' : 'validity.validUntil', { date: formatDate(expiryDate) })
      : t('validity.noExpiry');
}
