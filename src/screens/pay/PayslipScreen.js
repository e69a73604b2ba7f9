import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/Card';
import { MissingRecord } from '../../components/QueryPlaceholder';
import { QueryScreen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { usePayFormatters, usePayslips } from '../../hooks/usePay';
import { isNegativeAmount, negateAmount } from '../../lib/money';
import { calculateTotals, calculateYearToDate, getLines } from '../../lib/payslips';
import { AmountRow } from './AmountRow';
import { PayslipMailAction } from './PayslipMailAction';
import { NetPayCard, PrivacyNote, usePayslipScreenProps } from './PayslipParts';

/** lines and total are each { label, amount }. */
function AmountSection({ label, lines, total, isNegated = false }) {
  const { formatAmount } = usePayFormatters();
  const formatLine = ({ amount }) => formatAmount(isNegated ? negateAmount(amount) : amount);

  return (
    lines.length > 0 && (
      <Section label={label}>
        <RowGroup>
          {lines.map((line, index) => (
            <AmountRow key={index} label={line.label} text={formatLine(line)} />
          ))}
          <AmountRow label={total.label} text={formatLine(total)} isTotal />
        </RowGroup>
      </Section>
    )
  );
}

function PayslipDetails({ payslip, payslips }) {
  const { t } = useTranslation();
  const { formatRate } = usePayFormatters();
  const { currency, exchangeRate, exchangeCurrency } = payslip;
  const totals = calculateTotals([payslip]);

  return (
    <>
      <NetPayCard
        overline={`${t('payslips.netPay')} · ${currency}`}
        subtitle={isNegativeAmount(payslip.net) && t('payslips.negativeNet')}
        totals={totals}
        vesselName={payslip.vesselName}
      />
      <AmountSection
        label={t('payslips.earnings')}
        lines={getLines(payslip, 'earning')}
        total={{ label: t('payslips.total'), amount: totals.earnings }}
      />
      <AmountSection
        label={t('payslips.deductions')}
        lines={getLines(payslip, 'deduction')}
        total={{ label: t('payslips.total'), amount: totals.deductions }}
        isNegated
      />
      {exchangeRate && (
        <RowGroup>
          <AmountRow label={t('payslips.exchangeRate')} text={formatRate(exchangeRate, currency, exchangeCurrency)} />
        </RowGroup>
      )}
      {calculateYearToDate(payslips, payslip.period).map((yearTotals) => (
        <AmountSection
          key={yearTotals.currency}
          label={t('payslips.yearToDate', { currency: yearTotals.currency })}
          lines={[
            { label: t('payslips.earnings'), amount: yearTotals.earnings },
            { label: t('payslips.deductions'), amount: negateAmount(yearTotals.deductions) },
          ]}
          total={{ label: t('payslips.netPay'), amount: yearTotals.net }}
        />
      ))}
      <PrivacyNote />
    </>
  );
}

export function PayslipScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatPeriod } = usePayFormatters();
  const payslipsQuery = usePayslips();
  const payslip = payslipsQuery.data?.find(({ id }) => id === route.params.payslipId);
  const title = payslip ? formatPeriod(payslip.period) : t('payslips.detailTitle');

  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <QueryScreen {...usePayslipScreenProps(payslipsQuery)} footer={payslip && <PayslipMailAction payslip={payslip} />}>
      {(payslips) => (payslip ? <PayslipDetails payslip={payslip} payslips={payslips} /> : <MissingRecord />)}
    </QueryScreen>
  );
}
