const { buildAssignment, buildCompletedAssignment, createCrewScene, getDateFromToday } = require('../crewScene');

const email = 'rizky@example.com';

const scenes = [
  { name: 'joiner', email, height: 1300 },
  { name: 'on-board', email: 'maria@example.com', height: 1300 },
  { name: 'new-user', email: 'budi@example.com' },
  { name: 'applicant', email: 'applicant@example.com' },
  { name: 'pending', email: 'pending@example.com' },
  createCrewScene({
    name: 'travel-home',
    screenName: 'Home',
    records: {
      assignments: [buildCompletedAssignment()],
      documents: [{ type: 'passport', extracted: { number: 'X0482917', expiryDate: getDateFromToday(1600) } }],
    },
  }),
  createCrewScene({
    name: 'long-names',
    screenName: 'Home',
    records: { assignments: [buildAssignment()] },
    height: 1300,
  }),
  {
    name: 'refused-write',
    email,
    async run({ page, failRoute, waitForText }) {
      await failRoute('/profile', 400, 'invalid_input');
      await page.evaluate(() =>
        window.seabag.getScope().outbox.enqueue('editProfile', { edits: { phone: '0812 3456' } }),
      );
      await waitForText('home.reasons.refused');
    },
  },
  { name: 'offline', email, run: ({ goOffline }) => goOffline() },
  {
    name: 'loading',
    email,
    beforeSignIn: ({ stallRoute }) => Promise.all(['/assignments', '/documents', '/forms'].map(stallRoute)),
  },
  {
    name: 'error',
    email,
    beforeSignIn: ({ failRoute }) => failRoute('/documents'),
    run: ({ waitForText }) => waitForText('home.partialLoad'),
  },
];

module.exports = { scenes };
