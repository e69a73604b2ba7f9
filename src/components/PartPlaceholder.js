import { useTranslation } from 'react-i18next';

import { useFormatters } from '../hooks/useFormatters';
import { Callout } from './Callout';
import { Skeleton } from './Skeleton';

/** Stands in for one part of a screen while its query has no data: a skeleton, or the error, which retries when pressed. */
export function PartPlaceholder({ query: { error, refetch }, rowCount = 1 }) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  if (!error) {
    return <Skeleton rowCount={rowCount} />;
  }
  return (
    <Callout
      tone="neutral"
      icon="refresh"
      title={t('home.partialLoad')}
      message={formatError(error)}
      onPress={refetch}
    />
  );
}
