import { useQuery } from '@tanstack/react-query';

import { RESOURCES } from '../query/resources';
import { useUserScope } from './useAppContext';
import { useFlag } from './useUser';

const selectData = (entry) => entry.data;

/** Returns { data, error, refetch } for a key of RESOURCES. data is undefined until loaded, and without the flag. */
export function useResource(name) {
  const { cache, refresh } = useUserScope();
  const isPermitted = useFlag(RESOURCES[name].flag);
  const { data, error, refetch } = useQuery({
    ...cache.getQueryOptions(name),
    select: selectData,
    enabled: isPermitted,
  });

  return {
    data: isPermitted ? data : undefined,
    error,
    refetch: () => Promise.all([refresh(), isPermitted && refetch()]),
  };
}
