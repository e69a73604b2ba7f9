const { createCrewScene, getDateFromToday, LONG_VESSEL_NAME } = require('../crewScene');

const email = 'rizky@example.com';
const openRoute =
  (name) =>
  ({ openScreen }) =>
    openScreen(name);

async function editPhone({ openScreen, fill }, phone) {
  await openScreen('Profile');
  await openScreen('EditProfile');
  await fill('profile.fields.nextOfKinPhone', phone);
}

const scenes = [
  { name: 'overview', email, height: 1080, run: openRoute('Profile') },
  { name: 'rejected-on-board', email: 'maria@example.com', height: 1080, run: openRoute('Profile') },
  { name: 'empty', email: 'budi@example.com', height: 1080, run: openRoute('Profile') },
  createCrewScene({
    name: 'long-names',
    screenName: 'Profile',
    height: 1080,
    records: {
      'sea-service': [
        {
          vesselName: LONG_VESSEL_NAME,
          vesselType: 'Gas carrier',
          rank: 'Chief Electro-Technical Officer',
          signOn: getDateFromToday(-400),
          signOff: getDateFromToday(-90),
        },
      ],
    },
  }),
  {
    name: 'waiting',
    email,
    async run(tools) {
      await tools.goOffline();
      await editPhone(tools, '0812-3456-7890');
      await tools.press('profile.send');
    },
  },
  {
    name: 'refused',
    email,
    async run(tools) {
      await tools.failRoute('/profile', 400, 'invalid_input');
      await editPhone(tools, '0812-3456-7890');
      await tools.press('profile.send');
      await tools.waitForText('outbox.refused');
    },
  },
  {
    name: 'edit-invalid',
    email,
    height: 1080,
    async run(tools) {
      await editPhone(tools, '12');
      await tools.press('profile.send');
    },
  },
  { name: 'loading', email, beforeSignIn: ({ stallRoute }) => stallRoute('/profile'), run: openRoute('Profile') },
  { name: 'error', email, beforeSignIn: ({ failRoute }) => failRoute('/profile'), run: openRoute('Profile') },
  ...['contracts', 'totals', 'revalidation'].map((view) => ({
    name: `sea-time-${view}`,
    email,
    async run({ openScreen, press }) {
      await openScreen('SeaTime');
      await press(`seaTime.views.${view}`, 'tab');
    },
  })),
  { name: 'sea-time-empty', email: 'budi@example.com', run: openRoute('SeaTime') },
];

module.exports = { scenes };
