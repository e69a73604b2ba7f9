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
  { name: 'loading', email, beforeSignIn: ({ stallRoute }) => stallRoute('/assignments'), run: openJoining },
  { name: 'error', email, beforeSignIn: ({ failRoute }) => failRoute('/assignments'), run: openJoining },
];

module.exports = { scenes };
