import { File } from 'node:buffer';
import { readFileSync } from 'node:fs';
import net from 'node:net';

import { waitFor } from '@testing-library/react-native';

import { findFreePort, listenOnFreePort } from '../../dev/tools/ports';
import { launchSignedInApp } from '../support/testApp';
import { setUpServer } from '../support/testServer';

const PASS_DEADLINES_SCRIPT = `
from django.utils import timezone
Document.objects.filter(status="extracting").update(extraction_deadline=timezone.now())
`;

async function uploadPassport(server) {
  const { api } = (await launchSignedInApp(server, await server.office.createUser())).getScope();
  const formData = new FormData();
  formData.append('type', 'passport');
  for (const name of ['passport-1.jpg', 'passport-2.jpg']) {
    formData.append('files', new File([readFileSync(`dev/samples/${name}`)], name, { type: 'image/jpeg' }));
  }
  const { id } = await api.send('POST', '/documents', formData);
  return () => api.get(`/documents/${id}`);
}

/** Moves the deadline to now, in place of waiting 60 s for it. */
const passDeadlines = (server) => server.runCommand('shell', '--command', PASS_DEADLINES_SCRIPT);

describe.each(['stopped', 'frozen'])('with Redis %s', (state) => {
  const silentServer = net.createServer((socket) => socket.resume().on('error', () => {})).unref();
  const environment = {};
  beforeAll(async () => {
    const port = state === 'frozen' ? await listenOnFreePort(silentServer) : await findFreePort();
    environment.REDIS_URL = `redis://127.0.0.1:${port}/0`;
  });
  afterAll(() => void silentServer.close(() => {}));
  const server = setUpServer({ environment });

  test('a user signs in and uploads, and the document reaches review', async () => {
    const fetchDocument = await uploadPassport(server);

    await passDeadlines(server);

    expect((await fetchDocument()).status).toBe('review_needed');
  });
});

describe('with the worker killed during a job', () => {
  const server = setUpServer({ hasWorker: true });

  test('the document reaches review with empty fields', async () => {
    const fetchDocument = await uploadPassport(server);
    await waitFor(() => expect(server.worker.getOutput()).toMatch(/Task documents\S+ received/));

    await server.worker.stop();
    await passDeadlines(server);

    expect(await fetchDocument()).toMatchObject({ status: 'review_needed', extracted: { number: '' } });
  });
});
