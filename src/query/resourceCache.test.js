import { createResourceCache } from './resourceCache';

async function openCache() {
  const get = jest.fn(async () => ({ name: 'first' }));
  const resourceVersions = { company: 'first' };
  const cache = createResourceCache({ api: { get }, getVersions: async () => resourceVersions });
  const reconcile = () => cache.reconcile({ featureFlags: [], resourceVersions });
  await reconcile();
  resourceVersions.company = 'second';
  get.mockResolvedValue({ name: 'second' });
  return { cache, get, reconcile };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a changed resource is fetched after the phone's clock is set back", async () => {
  const { cache, reconcile } = await openCache();
  jest.setSystemTime(Date.now() - 3_600_000);

  await reconcile();

  expect(cache.getData('company')).toEqual({ name: 'second' });
});

test('reconcile resolves with current data although updateData cancels its fetch twice', async () => {
  const { cache, get, reconcile } = await openCache();
  const cancelFetch = () => cache.updateData('company', (company) => company).then(() => ({ name: 'cancelled' }));
  get.mockImplementationOnce(cancelFetch).mockImplementationOnce(cancelFetch);

  await reconcile();

  expect(cache.getData('company')).toEqual({ name: 'second' });
});
