import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createSeaTimeFormatters } from '../i18n/seaTimeFormatters';
import { calculateSeaTime } from '../lib/seaTime';
import { useToday } from './useCalendar';
import { useFormatters } from './useFormatters';
import { useResource } from './useResource';

/** data is the result of calculateSeaTime. Every screen takes its totals from here. */
export function useSeaTime() {
  const query = useResource('seaService');
  const today = useToday();
  const data = useMemo(() => query.data && calculateSeaTime(query.data, today), [query.data, today]);
  return { ...query, data };
}

export function useSeaTimeFormatters() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return useMemo(() => createSeaTimeFormatters({ t, formatDate }), [t, formatDate]);
}
