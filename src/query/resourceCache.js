import { QueryClient } from '@tanstack/react-query';

import { getResourceKey, isResourcePermitted, RESOURCES } from './resources';

const RESOURCE_NAMES = Object.keys(RESOURCES);

/**
 * One user's queries. The data of each is { version, data }, where version is the one that /me gave before the fetch.
 * getVersions resolves with the latest resourceVersions.
 */
export function createResourceCache({ api, storage, getVersions }) {
  const queryClient = new QueryClient({
    // Versions decide when to refetch, and request outcomes decide whether the phone is online.
    defaultOptions: { queries: { staleTime: Infinity, gcTime: Infinity, retry: false, networkMode: 'always' } },
  });
  let unsubscribePersistence;

  const getEntry = (name) => queryClient.getQueryData(getResourceKey(name));

  function getQueryOptions(name) {
    return {
      queryKey: getResourceKey(name),
      async queryFn({ signal }) {
        const version = (await getVersions())[name];
        return { version, data: await RESOURCES[name].fetch(api, { signal }, getEntry(name)?.data) };
      },
    };
  }

  // With a staleTime of 0, an entry would count as fresh after the phone's clock is set back.
  const fetchResource = (name) => queryClient.fetchQuery({ ...getQueryOptions(name), staleTime: -Infinity });

  async function fetchIfChanged(name, version) {
    // A call can join a fetch that began under an older version, and a cancelled fetch resolves with the older entry.
    while (!getEntry(name) || getEntry(name).version !== version) {
      await fetchResource(name);
    }
  }

  function persistEntry({ type, action, query }) {
    const [kind, name] = query.queryKey;
    if (type === 'updated' && action.type === 'success' && kind === 'resource' && RESOURCES[name].isPersisted) {
      storage.writeEntry(name, query.state.data);
    }
  }

  async function removeResource(name) {
    if (getEntry(name)) {
      queryClient.removeQueries({ queryKey: getResourceKey(name) });
      await storage.removeEntry(name);
    }
  }

  return {
    queryClient,
    getQueryOptions,
    fetchResource,
    getData: (name) => getEntry(name)?.data,

    async load() {
      const names = RESOURCE_NAMES.filter((name) => RESOURCES[name].isPersisted);
      const entries = await Promise.all(names.map(storage.readEntry));
      names.forEach((name, index) => entries[index] && queryClient.setQueryData(getResourceKey(name), entries[index]));
      unsubscribePersistence = queryClient.getQueryCache().subscribe(persistEntry);
    },

    /** Fetches what changed and drops what is no longer permitted. Rejects, after all have settled, if any failed. */
    async reconcile({ featureFlags, resourceVersions }) {
      const results = await Promise.allSettled(
        RESOURCE_NAMES.map((name) => {
          if (!isResourcePermitted(name, featureFlags)) {
            return removeResource(name);
          }
          return RESOURCES[name].isPersisted || getEntry(name) ? fetchIfChanged(name, resourceVersions[name]) : null;
        }),
      );
      const failure = results.find(({ status }) => status === 'rejected');
      if (failure) {
        throw failure.reason;
      }
    },

    /** Applies a server reply to cached data. A fetch in flight may predate the reply, so it is cancelled. */
    async updateData(name, update) {
      if (getEntry(name)) {
        await queryClient.cancelQueries({ queryKey: getResourceKey(name) });
        queryClient.setQueryData(getResourceKey(name), (entry) => entry && { ...entry, data: update(entry.data) });
      }
    },

    close() {
      unsubscribePersistence?.();
      queryClient.clear();
    },
  };
}
