import { useMemo } from 'react';

import { useOutboxItems } from './useOutbox';
import { useResource } from './useResource';

/** Returns a function from a vacancy's id to its application in the outbox, which outlives a closed vacancy. */
export function useApplicationLookup() {
  const items = useOutboxItems('applyToVacancy');
  return useMemo(() => {
    const itemsByVacancyId = new Map(items.map((item) => [item.payload.vacancyId, item]));
    return (vacancyId) => itemsByVacancyId.get(vacancyId);
  }, [items]);
}

/** data is the vacancies, each with its application in the outbox as write. */
export function useVacancies() {
  const query = useResource('vacancies');
  const findApplication = useApplicationLookup();
  const data = useMemo(
    () => query.data?.map((vacancy) => ({ ...vacancy, write: findApplication(vacancy.id) })),
    [query.data, findApplication],
  );
  return { ...query, data };
}
