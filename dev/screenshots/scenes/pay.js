const email = 'rizky@example.com';
const LARGE_AMOUNT_EMAIL = 'large-amounts@example.com';
const openPayslips = ({ openScreen }) => openScreen('Payslips');
const openFinance = ({ openScreen }) => openScreen('Finance');

async function openLatestPayslip(tools) {
  await openPayslips(tools);
  await tools.waitForText('payslips.earnings');
  await tools.openScreen('Payslip', { payslipId: (await tools.getResource('payslips'))[0].id });
}

async function createLargePayslip({ office }) {
  await office.createUser({ externalId: 'large-amounts', email: LARGE_AMOUNT_EMAIL });
  await office.putRecord('payslips', {
    externalId: 'large-amounts',
    userExternalId: 'large-amounts',
    period: '2026-09',
    currency: 'IDR',
    vesselName: 'MV Pacific Horizon Endeavour of the Southern Archipelago Line',
    lines: [
      { label: 'Basic wage', amount: '12345678901', kind: 'earning' },
      { label: 'Recovery of advances paid during the previous contract', amount: '98765432109', kind: 'deduction' },
    ],
    net: '-86419753208',
    publishedAt: '2026-09-30T00:00:00Z',
  });
}

const scenes = [
  { name: 'payslips', email, run: openPayslips },
  { name: 'payslip', email, height: 1100, run: openLatestPayslip },
  {
    name: 'payslip-mail-waiting',
    email,
    async run(tools) {
      await openLatestPayslip(tools);
      await tools.goOffline();
      await tools.press('payslips.mail.send');
    },
  },
  {
    name: 'payslip-mail-sent',
    height: 1100,
    email,
    async run(tools) {
      await openLatestPayslip(tools);
      await tools.press('payslips.mail.send');
      await tools.waitForText('payslips.mail.sendAgain');
    },
  },
  { name: 'payslips-large', email: LARGE_AMOUNT_EMAIL, beforeSignIn: createLargePayslip, run: openPayslips },
  {
    name: 'payslip-large',
    email: LARGE_AMOUNT_EMAIL,
    height: 1000,
    beforeSignIn: createLargePayslip,
    run: openLatestPayslip,
  },
  {
    name: 'payslips-offline',
    email,
    async run(tools) {
      await tools.goOffline();
      await openPayslips(tools);
    },
  },
  { name: 'payslips-empty', email: 'budi@example.com', run: openPayslips },
  { name: 'payslips-loading', email, beforeSignIn: ({ stallRoute }) => stallRoute('/payslips'), run: openPayslips },
  { name: 'finance', email, run: openFinance },
  {
    name: 'finance-advances',
    email,
    async run(tools) {
      await openFinance(tools);
      await tools.page.getByText(await tools.translate('finance.groups.advance'), { exact: true }).click();
    },
  },
  { name: 'finance-empty', email: 'budi@example.com', run: openFinance },
  { name: 'finance-error', email, beforeSignIn: ({ failRoute }) => failRoute('/finance'), run: openFinance },
];

module.exports = { scenes };
