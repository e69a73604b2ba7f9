import { getResourceKey, RESOURCES } from './resources';

function getMemoryOnlyQueries(queryClient) {
  return Object.keys(RESOURCES)
    .filter((name) => !RESOURCES[name].isPersisted)
    .flatMap((name) => queryClient.getQueryCache().findAll({ queryKey: getResourceKey(name) }));
}

/** Query#reset also empties mounted screens, unlike removeQueries, and does not refetch, unlike resetQueries. */
export function clearMemoryOnlyResources(queryClient) {
  getMemoryOnlyQueries(queryClient).forEach((query) => query.reset());
}

export function refetchShownMemoryOnlyResources(queryClient) {
  const queries = getMemoryOnlyQueries(queryClient);
  return queryClient.refetchQueries({ type: 'active', predicate: (query) => queries.includes(query) });
}
