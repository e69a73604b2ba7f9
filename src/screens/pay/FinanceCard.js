import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { usePayFormatters } from '../../hooks/usePay';
import { getFinanceKind, normalizeFinanceStatus } from '../../lib/finance';
import { space } from '../../theme';
import { AmountRow } from './AmountRow';

// The statuses that the app translates. Any other is shown in the company's own words.
const STATUS_TONES = new Map([
  ['paid', 'success'],
  ['repaid', 'success'],
  ['approved', 'info'],
  ['scheduled', 'info'],
  ['processing', 'info'],
  ['pending', 'warning'],
  ['requested', 'warning'],
  ['rejected', 'danger'],
  ['failed', 'danger'],
  ['cancelled', 'neutral'],
]);

export function FinanceCard({ item }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatMoney, formatRate } = usePayFormatters();
  const { currency, beneficiary, fee, exchangeRate, receivedAmount, receivedCurrency, paidOn } = item;
  const status = normalizeFinanceStatus(item.status);
  const tone = STATUS_TONES.get(status);
  const paidOnText =
    paidOn && (status === 'paid' ? formatDate(paidOn) : t('finance.paidOn', { date: formatDate(paidOn) }));
  const trailRows = [
    fee && { label: t('finance.fee'), text: formatMoney(fee, currency) },
    exchangeRate && { label: t('payslips.exchangeRate'), text: formatRate(exchangeRate, currency, receivedCurrency) },
    receivedAmount && {
      label: t('finance.received'),
      text: formatMoney(receivedAmount, receivedCurrency),
      isTotal: true,
      color: 'success',
    },
  ].filter(Boolean);

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.top}>
          <Text variant="overline" color="muted">
            {paidOnText || t(`finance.kinds.${getFinanceKind(item)}`)}
          </Text>
          <Chip label={tone ? t(`finance.status.${status}`) : status} tone={tone} />
        </View>
        <Text variant="subtitle">{formatMoney(item.amount, currency)}</Text>
        {Boolean(beneficiary) && (
          <Text variant="small" color="secondary">
            {t('finance.beneficiary', { name: beneficiary })}
          </Text>
        )}
      </View>
      {trailRows.length > 0 && <Divider />}
      {trailRows.map((row) => (
        <AmountRow key={row.label} {...row} isCompact />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  summary: { gap: 2 },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: space.xs },
});
