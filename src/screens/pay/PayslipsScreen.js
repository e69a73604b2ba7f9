import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { usePayFormatters, usePayslips } from '../../hooks/usePay';
import { calculateYearToDate, groupPayslipsByYear } from '../../lib/payslips';
import { NetPayCard, PrivacyNote, usePayslipScreenProps } from './PayslipParts';

const MAX_TRAILING_LENGTH = 14;

function PayslipRow({ payslip, onPress }) {
  const { formatMoney, formatPeriod } = usePayFormatters();
  const netText = formatMoney(payslip.net, payslip.currency);
  const isNarrow = useIsNarrow();
  const isAmountLong = netText.length > MAX_TRAILING_LENGTH;
  const isStacked = isNarrow || isAmountLong;
  const net = <Text variant="monoSmall">{netText}</Text>;

  return (
    <Row
      icon={isNarrow && isAmountLong ? undefined : 'receipt-outline'}
      title={formatPeriod(payslip.period)}
      subtitle={payslip.vesselName}
      trailing={isStacked ? undefined : net}
      onPress={onPress}
    >
      {isStacked && net}
    </Row>
  );
}

export function PayslipsScreen({ navigation }) {
  const { t } = useTranslation();
  const payslipsQuery = usePayslips();
  const payslips = payslipsQuery.data ?? [];
  const yearTotals = payslips.length > 0 ? calculateYearToDate(payslips, payslips[0].period) : [];

  return (
    <QueryList
      {...usePayslipScreenProps(payslipsQuery)}
      header={yearTotals.map((totals) => (
        <NetPayCard
          key={totals.currency}
          overline={t('payslips.yearNet', { year: totals.year, currency: totals.currency })}
          subtitle={t('payslips.count', { count: totals.payslipCount })}
          totals={totals}
        />
      ))}
      sections={groupPayslipsByYear(payslips).map((group) => ({ label: group.year, items: group.payslips }))}
      isGrouped
      renderItem={(payslip) => (
        <PayslipRow payslip={payslip} onPress={() => navigation.navigate('Payslip', { payslipId: payslip.id })} />
      )}
      emptyState={<EmptyState icon="receipt-outline" title={t('payslips.empty')} message={t('payslips.emptyHelp')} />}
      listFooter={payslips.length > 0 ? <PrivacyNote /> : null}
    />
  );
}
