import { screen } from '@testing-library/react-native';

import { launchSignedInApp, press } from '../support/testApp';
import { createTestDevice, dumpDisk } from '../support/testDevice';
import { setUpServer } from '../support/testServer';

const server = setUpServer();

const PAYSLIP = {
  period: '2025-10',
  currency: 'USD',
  vesselName: 'MV Teluk Bayur',
  exchangeRate: '16250.5',
  exchangeCurrency: 'IDR',
  lines: [
    { label: 'Basic wage', amount: '3850.10', kind: 'earning' },
    { label: 'Union dues', amount: '37.20', kind: 'deduction' },
  ],
  net: '3812.90',
  publishedAt: '2025-10-31T00:00:00Z',
};

async function launchWithRecords(collection, records, options) {
  const user = await server.office.createUser();
  for (const record of records) {
    await server.office.putRecord(collection, { userExternalId: user.externalId, ...record });
  }
  return { app: await launchSignedInApp(server, user, options), user };
}

async function openPayslip(app, title = /October 2025/) {
  await app.openScreen('Payslips');
  await press(title);
}

test('acceptance check 7: payslip gating', async () => {
  const applicant = await server.office.createUser({ role: 'applicant' });

  const app = await launchSignedInApp(server, applicant);

  await screen.findByRole('tab', { name: 'Vacancies' });
  expect(screen.queryByText('Payslips')).toBeNull();
  expect(app.navigationRef.getRootState().routeNames).not.toContain('Payslips');
});

test('a payslip shows its vessel, exchange rate and year to date, without unpublished payslips', async () => {
  const { app } = await launchWithRecords('payslips', [
    PAYSLIP,
    { ...PAYSLIP, period: '2025-09' },
    { ...PAYSLIP, period: '2025-08', publishedAt: null },
  ]);

  await openPayslip(app);

  expect(await screen.findByText('1 USD = 16,250.5 IDR')).toBeOnTheScreen();
  expect(screen.getByText('MV Teluk Bayur')).toBeOnTheScreen();
  expect(screen.getByText('3,812.90')).toBeOnTheScreen();
  expect(screen.getByText('7,625.80')).toBeOnTheScreen();
});

test('a negative net of 11 digits in IDR is exact, with Indonesian separators', async () => {
  const lines = [{ label: 'Kasbon', amount: '98765432109.01', kind: 'deduction' }];
  const payslip = { ...PAYSLIP, currency: 'IDR', exchangeRate: null, lines, net: '-98765432109.01' };
  const { app } = await launchWithRecords('payslips', [payslip], { device: createTestDevice({ languageCode: 'id' }) });

  await app.openScreen('Payslips');

  expect(await screen.findByText('IDR −98.765.432.109,01')).toBeOnTheScreen();
});

test('after a payslip has been viewed and its e-mail queued, none of its content is in any storage', async () => {
  const { app } = await launchWithRecords('payslips', [PAYSLIP]);
  await openPayslip(app);
  await screen.findByText('Basic wage');
  app.goOffline();

  await press('E-mail me the PDF');
  await screen.findByText('E-mail requested');
  await app.stop();

  expect(dumpDisk(app.device)).toContain('mailPayslip');
  expect(dumpDisk(app.device)).not.toMatch(
    /Basic wage|Union dues|Teluk Bayur|"2025-10|October|3,?850\.1|3,?812\.9|16,?250\.5/,
  );
});

test('a payslip e-mail requested offline is sent to the user’s address after reconnecting', async () => {
  const { app, user } = await launchWithRecords('payslips', [PAYSLIP]);
  await openPayslip(app);
  app.goOffline();
  await press('E-mail me the PDF');
  await screen.findByText('E-mail requested');

  app.goOnline();

  expect(await screen.findByText(`PDF sent to ${user.email}`)).toBeOnTheScreen();
  expect(server.readMails(user.email).filter((mail) => mail.includes('payslip-2025-10.pdf'))).toHaveLength(1);
});

test('payslips opened offline ask for a connection, and load when it returns', async () => {
  const { app } = await launchWithRecords('payslips', [PAYSLIP]);
  app.goOffline();
  await app.openScreen('Payslips');
  await screen.findByText('Payslips need a connection');

  app.goOnline();

  expect(await screen.findByText('October 2025')).toBeOnTheScreen();
});

test('an allotment shows its pay trail offline', async () => {
  const allotment = {
    kind: 'allotment',
    amount: '2400',
    currency: 'USD',
    status: 'PAID',
    beneficiary: 'Dewi Pratama',
    fee: '5',
    exchangeRate: '16250',
    receivedAmount: '38918750',
    receivedCurrency: 'IDR',
    paidOn: '2025-10-25',
  };
  const { app } = await launchWithRecords('finance-items', [allotment]);
  app.goOffline();

  await app.openScreen('Finance');

  const texts = [
    'USD 2,400.00',
    'Paid',
    '25 Oct 2025',
    'To Dewi Pratama',
    'USD 5.00',
    '1 USD = 16,250 IDR',
    'IDR 38,918,750.00',
  ];
  for (const text of texts) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});
