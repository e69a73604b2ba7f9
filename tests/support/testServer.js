import { createOffice } from '../../dev/tools/office';
import { startServer } from '../../dev/tools/temporaryServer';

/**
 * Call once at the top of a test file: the file gets its own server and empty database.
 * The returned object is filled before the first test with the members of startServer's result, and office.
 */
export function setUpServer(options) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startServer({ templateDirectory: process.env.SEABAG_TEMPLATE_DIRECTORY, ...options }));
    server.office = createOffice(server);
  });
  afterAll(() => server.stop?.());
  return server;
}
