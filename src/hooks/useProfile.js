import { useMemo } from 'react';

import { layerProfileEdits } from '../lib/profile';
import { isServingOn } from '../lib/seaTime';
import { useToday } from './useCalendar';
import { useOutboxItems } from './useOutbox';
import { useResource } from './useResource';

export const PROFILE_DRAFT_NAME = 'profile';

/** data is the server's profile with the results of layerProfileEdits, and refusedItems from the outbox. */
export function useProfile() {
  const query = useResource('profile');
  const items = useOutboxItems('editProfile');
  const data = useMemo(
    () =>
      query.data && {
        ...query.data,
        ...layerProfileEdits(query.data, items),
        refusedItems: items.filter(({ status }) => status === 'refused'),
      },
    [query.data, items],
  );
  return { ...query, data };
}

export function useIsOnBoard() {
  const today = useToday();
  const { data: seaService = [] } = useResource('seaService');
  const { data: assignments = [] } = useResource('assignments');
  return isServingOn(seaService, today) || assignments.some(({ status }) => status === 'onboard');
}
