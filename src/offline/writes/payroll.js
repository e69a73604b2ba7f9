import { mailPayslip } from '../../services/payroll';

export const payrollWrites = {
  // The outbox is on disk, so the payload is { payslipId, language } and holds nothing of the payslip.
  mailPayslip: {
    getRecordKey: ({ payslipId }) => `payslip:${payslipId}`,
    send: (api, { payslipId, language }, { config }) => mailPayslip(api, payslipId, { language }, config),
    resource: 'payslips',
    applyResult: (payslips, { email }, { payslipId }) =>
      payslips.map((payslip) => (payslip.id === payslipId ? { ...payslip, mailedTo: email } : payslip)),
    describe: ({ payslipId }, t) => ({
      icon: 'mail-outline',
      title: t('payslips.mail.write'),
      screen: 'Payslip',
      params: { payslipId },
    }),
  },
};
