const email = 'rizky@example.com';

const scenes = [
  { name: 'joiner', email, height: 1300 },
  { name: 'on-board', email: 'maria@example.com', height: 1300 },
  { name: 'new-user', email: 'budi@example.com' },
  { name: 'applicant', email: 'applicant@example.com' },
  { name: 'pending', email: 'pending@example.com' },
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
