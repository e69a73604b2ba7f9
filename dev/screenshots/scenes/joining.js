const { buildAssignment, buildCompletedAssignment, createCrewScene } = require('../crewScene');

const email = 'rizky@example.com';
const openJoining = ({ openScreen }) => openScreen('Joining');

const scenes = [
  { name: 'next', email, height: 1500, run: openJoining },
  { name: 'on-board', email: 'maria@example.com', height: 1500, run: openJoining },
  {
    name: 'proposed-offline',
    email: 'maria@example.com',
    async run(tools) {
      await tools.goOffline();
      await openJoining(tools);
      await tools.press('assignments.phases.next', 'tab');
    },
  },
  createCrewScene({
    name: 'travel-home',
    screenName: 'Joining',
    records: { assignments: [buildCompletedAssignment()] },
  }),
  createCrewScene({
    name: 'long-names-no-steps',
    screenName: 'Joining',
    records: { assignments: [buildAssignment()] },
  }),
  {
    name: 'empty',
    email,
    beforeSignIn: ({ page }) =>
      page.route('**/api/v1/assignments', async (route) => route.fulfill({ response: await route.fetch(), json: [] })),
    async run(tools) {
      await openJoining(tools);
      await tools.waitForText('joining.empty');
    },
  },
  { name: 'loading', email, beforeSignIn: ({ stallRoute }) => stallRoute('/assignments'), run: openJoining },
  { name: 'error', email, beforeSignIn: ({ failRoute }) => failRoute('/assignments'), run: openJoining },
];

module.exports = { scenes };
