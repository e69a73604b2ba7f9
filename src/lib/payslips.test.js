import { calculateYearToDate } from './payslips';

const buildPayslip = (period, currency, net) => ({ period, currency, net, lines: [{ amount: net, kind: 'earning' }] });

test('the year to date runs from January to the period, inclusive', () => {
  const payslips = ['2026-04', '2026-03', '2026-01', '2025-12'].map((period) => buildPayslip(period, 'USD', '0.10'));
  expect(calculateYearToDate(payslips, '2026-03')).toEqual([
    { year: '2026', currency: 'USD', payslipCount: 2, earnings: '0.20', deductions: '0.00', net: '0.20' },
  ]);
});

test('currencies are never added together', () => {
  const payslips = [buildPayslip('2026-02', 'IDR', '12345678901.00'), buildPayslip('2026-01', 'USD', '-5.00')];
  expect(calculateYearToDate(payslips, '2026-12')).toMatchObject([
    { currency: 'IDR', net: '12345678901.00' },
    { currency: 'USD', net: '-5.00' },
  ]);
});
