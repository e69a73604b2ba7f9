const email = 'rizky@example.com';
const openNotices = ({ openScreen }) => openScreen('Notices');

const LONG_NOTICE = {
  id: 'long',
  title: 'Revised enclosed-space entry and rescue procedure for tankers',
  body: 'From Monday every entry needs a permit signed by the chief officer and a gas test at three levels.',
  publishedAt: '2026-03-02T08:00:00Z',
  isUnread: true,
};

async function showNotices(tools, results) {
  await tools.page.evaluate((page) => window.seabag.getScope().cache.updateData('notices', () => page), {
    results,
    next: null,
    unreadCount: results.length,
  });
  await openNotices(tools);
}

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
  { name: 'empty', email, run: (tools) => showNotices(tools, []) },
  { name: 'long-title', email, run: (tools) => showNotices(tools, [LONG_NOTICE]) },
  {
    name: 'stale',
    email,
    async run(tools) {
      await tools.failRoute('/me');
      await tools.refresh();
      await openNotices(tools);
      await tools.waitForText('outbox.staleSince', { time: '' });
    },
  },
  { name: 'tab', email: 'applicant@example.com', run: openNotices },
];

module.exports = { scenes };
