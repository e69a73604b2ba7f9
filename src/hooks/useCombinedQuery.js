import { isResourcePermitted } from '../query/resources';
import { useUser } from './useUser';

/**
 * Combines queries, keyed by resource name, into one { data, error, refetch } for a view that needs them all.
 * data is undefined until every permitted resource has loaded. A resource without its flag is an empty list in it.
 */
export function useCombinedQuery(queries) {
  const { featureFlags } = useUser();
  const entries = Object.entries(queries);
  const pendingQueries = entries
    .filter(([name, { data }]) => isResourcePermitted(name, featureFlags) && data === undefined)
    .map(([, query]) => query);

  return {
    data:
      pendingQueries.length > 0 ? undefined : Object.fromEntries(entries.map(([name, { data }]) => [name, data ?? []])),
    error: pendingQueries.find(({ error }) => error)?.error ?? null,
    refetch: () => Promise.all(entries.map(([, query]) => query.refetch())),
  };
}
