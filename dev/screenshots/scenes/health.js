const { buildAssignment, createCrewScene, getDateFromToday } = require('../crewScene');

const email = 'rizky@example.com';
const openHealth = ({ openScreen }) => openScreen('Health');
const openValidity = ({ openScreen }) => openScreen('Validity');
const contract = buildAssignment({ plannedSignOff: getDateFromToday(295) });

const scenes = [
  { name: 'joiner', email, height: 1300, run: openHealth },
  { name: 'on-board', email: 'maria@example.com', height: 1300, run: openHealth },
  { name: 'validity', email, height: 1300, run: openValidity },
  { name: 'validity-on-board', email: 'maria@example.com', height: 1300, run: openValidity },
  createCrewScene({
    name: 'validity-no-sign-off',
    screenName: 'Validity',
    records: { assignments: [buildAssignment()] },
  }),
  createCrewScene({ name: 'validity-no-documents', screenName: 'Validity', records: { assignments: [contract] } }),
  createCrewScene({
    name: 'long-names-unfit',
    screenName: 'Health',
    records: {
      assignments: [contract],
      'health-records': [
        {
          kind: 'medical_exam',
          date: getDateFromToday(-3),
          isFit: false,
          result: 'Temporarily unfit; review in six weeks',
        },
      ],
    },
  }),
  { name: 'empty', email: 'budi@example.com', run: openHealth },
  { name: 'loading', email, beforeSignIn: ({ stallRoute }) => stallRoute('/health-records'), run: openHealth },
  { name: 'error', email, beforeSignIn: ({ failRoute }) => failRoute('/health-records'), run: openHealth },
];

module.exports = { scenes };
