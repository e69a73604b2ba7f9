const email = 'rizky@example.com';
const openHealth = ({ openScreen }) => openScreen('Health');
const openValidity = ({ openScreen }) => openScreen('Validity');

const scenes = [
  { name: 'joiner', email, height: 1300, run: openHealth },
  { name: 'on-board', email: 'maria@example.com', height: 1300, run: openHealth },
  { name: 'validity', email, height: 1300, run: openValidity },
  { name: 'validity-on-board', email: 'maria@example.com', height: 1300, run: openValidity },
  { name: 'empty', email: 'budi@example.com', run: openHealth },
  { name: 'loading', email, beforeSignIn: ({ stallRoute }) => stallRoute('/health-records'), run: openHealth },
  { name: 'error', email, beforeSignIn: ({ failRoute }) => failRoute('/health-records'), run: openHealth },
];

module.exports = { scenes };
