import { useTranslation } from 'react-i18next';

import { useHasRefreshFailed, useIsOnline, useLastUpdatedAt } from '../hooks/useConnection';
import { useFormatters } from '../hooks/useFormatters';
import { useOpenScreen } from '../hooks/useOpenScreen';
import { useDamagedItemNames, useOutboxItems } from '../hooks/useOutbox';
import { isTransfer } from '../offline/outboxItems';
import { Callout } from './Callout';

export function useOfflineTitle() {
  const { t } = useTranslation();
  const { formatTimeWithDate } = useFormatters();
  const lastUpdatedAt = useLastUpdatedAt();
  return lastUpdatedAt ? t('outbox.offlineSince', { time: formatTimeWithDate(lastUpdatedAt) }) : t('outbox.offline');
}

/** The one banner for the state of the connection and the outbox. It opens the outbox when that has items. */
export function ConnectionBanner() {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const isOnline = useIsOnline();
  const offlineTitle = useOfflineTitle();
  const hasRefreshFailed = useHasRefreshFailed();
  const lastUpdatedAt = useLastUpdatedAt();
  const { formatTimeWithDate } = useFormatters();
  const items = useOutboxItems();
  const unsentItems = items.filter(({ status }) => status !== 'refused');
  const failedCount = items.length - unsentItems.length + useDamagedItemNames().length;
  const summary = [
    unsentItems.length > 0 && t('outbox.waitingCount', { count: unsentItems.length }),
    failedCount > 0 && t('outbox.failedCount', { count: failedCount }),
  ]
    .filter(Boolean)
    .join(' · ');
  const onPress = summary ? () => openScreen('Outbox') : undefined;

  if (!isOnline) {
    return (
      <Callout tone="warning" icon="cloud-offline-outline" title={offlineTitle} message={summary} onPress={onPress} />
    );
  }
  // Before the first complete refresh nothing is stale, and each screen shows its own error.
  if (hasRefreshFailed && lastUpdatedAt) {
    const title = t('outbox.staleSince', { time: formatTimeWithDate(lastUpdatedAt) });
    return <Callout tone="warning" title={title} message={summary} onPress={onPress} />;
  }
  // A small write on its first attempt is gone in a moment; a banner for it would only make the screen jump.
  if (failedCount > 0 || unsentItems.some((item) => isTransfer(item) || item.errorReplyCount > 0)) {
    const tone = failedCount > 0 || unsentItems.some(({ status }) => status === 'paused') ? 'warning' : 'info';
    return <Callout tone={tone} icon="cloud-upload-outline" title={summary} onPress={onPress} />;
  }
  return null;
}
