import { screen, waitFor } from '@testing-library/react-native';

import { launchSignedInApp, press } from '../support/testApp';
import { setUpServer } from '../support/testServer';

const server = setUpServer();

function publishNotice(fields) {
  return server.office.putRecord('notices', {
    body: 'Read the revised procedure.',
    publishedAt: new Date().toISOString(),
    ...fields,
  });
}

async function openNoticesWith(noticeFields) {
  const user = await server.office.createUser();
  await publishNotice(noticeFields);
  const app = await launchSignedInApp(server, user);
  await app.openScreen('Notices');
  return app;
}

test('opening a notice shows its full text', async () => {
  const body = `${'Enclosed spaces need a permit. '.repeat(20)}Ask the chief officer.`;
  await openNoticesWith({ title: 'Enclosed-space entry', body });

  await press(/Enclosed-space entry/);

  expect(await screen.findByText(body)).toBeOnTheScreen();
});

test('a notice opened offline loses its unread marker at once', async () => {
  const app = await openNoticesWith({ title: 'Crew change' });
  app.goOffline();

  await press(/^Unread, Crew change/);
  await screen.findByText(/1 waiting to send/);
  app.goBack();

  expect(await screen.findByRole('button', { name: /^Crew change/ })).toBeOnTheScreen();
});

test('a notice opened offline is marked as read on the server after reconnecting', async () => {
  const app = await openNoticesWith({ title: 'Allotment date' });
  app.goOffline();
  await press(/^Unread, Allotment date/);
  await screen.findByText(/1 waiting to send/);

  app.goOnline();

  await waitFor(async () => expect((await app.getScope().api.get('/notices')).unreadCount).toBe(0));
});

test('older notices load page by page, and stay loaded after a refresh', async () => {
  await publishNotice({ title: 'Oldest notice', publishedAt: '2020-01-01T00:00:00Z' });
  for (let index = 0; index < 20; index += 1) {
    await publishNotice({ title: `Circular ${index}` });
  }
  const app = await openNoticesWith({ title: 'Newest notice' });
  const getLastTitle = () => app.getScope().cache.getData('notices').results.at(-1).title;

  await press('Show older notices');
  await waitFor(() => expect(getLastTitle()).toBe('Oldest notice'));
  await publishNotice({ title: 'Another notice' });
  await app.synchronize();

  expect(getLastTitle()).toBe('Oldest notice');
});
