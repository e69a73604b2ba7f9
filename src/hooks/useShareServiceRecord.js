import { useTranslation } from 'react-i18next';

import { getDocumentName } from '../lib/documents';
import { buildServiceRecordHtml } from '../lib/serviceRecordHtml';
import { useAction } from './useAction';
import { useDevice, useUserScope } from './useAppContext';
import { useToday } from './useCalendar';
import { useFormatters } from './useFormatters';
import { useSeaTimeFormatters } from './useSeaTime';

/** Returns the action that shares the one-page PDF. seaTime is the data of useSeaTime. */
export function useShareServiceRecord(seaTime) {
  const { t, i18n } = useTranslation();
  const { sharing } = useDevice();
  const { cache } = useUserScope();
  const today = useToday();
  const { formatDate } = useFormatters();
  const seaTimeFormatters = useSeaTimeFormatters();

  // A record without its certificates would mislead, so a resource that is not cached must be fetched.
  const loadResource = async (name) => cache.getData(name) ?? (await cache.fetchResource(name)).data;

  return useAction(async () => {
    const [profile, documents] = await Promise.all([loadResource('profile'), loadResource('documents')]);
    const formatters = {
      t,
      formatDate,
      ...seaTimeFormatters,
      getDocumentName: (document) => getDocumentName(document, t),
    };
    const html = buildServiceRecordHtml({ profile, seaTime, documents, today, language: i18n.language, formatters });
    const title = [t('seaTime.title'), profile.fullName].filter(Boolean).join(' - ');
    await sharing.shareHtmlAsPdf(html, { fileName: `${title}.pdf` });
    // The system does not report whether the user shared or cancelled, so no success is signalled.
    return false;
  });
}
