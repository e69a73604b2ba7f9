const email = 'rizky@example.com';
const openNotices = ({ openScreen }) => openScreen('Notices');

const scenes = [
  { name: 'list', email, run: openNotices },
  {
    name: 'detail-offline',
    email,
    async run({ getResource, goOffline, openScreen }) {
      await goOffline();
      await openScreen('Notice', { noticeId: (await getResource('notices')).results[0].id });
    },
  },
  { name: 'loading', email, beforeSignIn: ({ stallRoute }) => stallRoute('/notices'), run: openNotices },
  { name: 'error', email, beforeSignIn: ({ failRoute }) => failRoute('/notices'), run: openNotices },
  { name: 'tab', email: 'applicant@example.com', run: openNotices },
];

module.exports = { scenes };
