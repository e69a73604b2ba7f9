import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatters } from '../i18n/formatters';
import { useCalendar } from './useCalendar';

export function useFormatters() {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const calendar = useCalendar();
  return useMemo(() => createFormatters({ t, language, ...calendar }), [t, language, calendar]);
}
