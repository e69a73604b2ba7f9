import { sumAmounts } from './money';

export function getPayslipYear(payslip) {
  return payslip.period.slice(0, 4);
}

/** kind is 'earning' or 'deduction'. */
export function getLines(payslip, kind) {
  return payslip.lines.filter((line) => line.kind === kind);
}

/** payslips must share one currency. */
export function calculateTotals(payslips) {
  const sumLines = (kind) =>
    sumAmounts(payslips.flatMap((payslip) => getLines(payslip, kind).map(({ amount }) => amount)));
  return {
    earnings: sumLines('earning'),
    deductions: sumLines('deduction'),
    net: sumAmounts(payslips.map(({ net }) => net)),
  };
}

/** Returns the totals from January to period (YYYY-MM) inclusive, one per currency. Currencies are never added. */
export function calculateYearToDate(payslips, period) {
  const year = getPayslipYear({ period });
  const yearPayslips = payslips.filter((payslip) => getPayslipYear(payslip) === year && payslip.period <= period);
  return [...new Set(yearPayslips.map(({ currency }) => currency))].map((currency) => {
    const currencyPayslips = yearPayslips.filter((payslip) => payslip.currency === currency);
    return { year, currency, payslipCount: currencyPayslips.length, ...calculateTotals(currencyPayslips) };
  });
}

/** Keeps the order of payslips. */
export function groupPayslipsByYear(payslips) {
  return [...new Set(payslips.map(getPayslipYear))].map((year) => ({
    year,
    payslips: payslips.filter((payslip) => getPayslipYear(payslip) === year),
  }));
}
