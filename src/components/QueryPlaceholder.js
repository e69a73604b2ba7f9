import { useTranslation } from 'react-i18next';

import { useFormatters } from '../hooks/useFormatters';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

/** What a screen shows while its query has no data. offlineText is an optional { title, message }. */
export function QueryPlaceholder({ query, offlineText }) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const { error, refetch } = query;

  if (!error) {
    return <Skeleton />;
  }
  const text = error.isUnreachable
    ? {
        icon: 'cloud-offline-outline',
        title: t('common.offlineTitle'),
        message: t('common.offlineMessage'),
        ...offlineText,
      }
    : { icon: 'alert-circle-outline', title: t('common.errorTitle'), message: formatError(error) };

  return (
    <EmptyState
      {...text}
      action={<Button variant="secondary" icon="refresh" label={t('common.tryAgain')} onPress={refetch} />}
    />
  );
}

/** For a detail screen whose record is not, or is no longer, in its list. */
export function MissingRecord() {
  const { t } = useTranslation();
  return <EmptyState icon="search-outline" title={t('common.missingTitle')} message={t('common.missingMessage')} />;
}
