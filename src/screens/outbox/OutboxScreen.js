import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { useOfflineTitle } from '../../components/ConnectionBanner';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { useAction } from '../../hooks/useAction';
import { useIsOnline, useReconnect } from '../../hooks/useConnection';
import { useDamagedItemNames, useOutboxItems } from '../../hooks/useOutbox';
import { DamagedItemCard, OutboxItemCard } from './OutboxItemCard';

export function OutboxScreen() {
  const { t } = useTranslation();
  const items = useOutboxItems();
  const damagedItems = useDamagedItemNames().map((id) => ({ id, isDamaged: true }));
  const isOnline = useIsOnline();
  const offlineTitle = useOfflineTitle();
  const reconnection = useAction(useReconnect());
  const unsentItems = items.filter(({ status }) => status !== 'refused');
  const refusedItems = items.filter(({ status }) => status === 'refused');

  return (
    <QueryList
      query={{ data: items, refetch: reconnection.run }}
      hasBanner={false}
      header={
        !isOnline && (
          <Callout tone="warning" icon="cloud-offline-outline" title={offlineTitle} message={t('outbox.offlineHelp')} />
        )
      }
      sections={[{ items: unsentItems }, { label: t('outbox.refused'), items: [...refusedItems, ...damagedItems] }]}
      renderItem={(item) => (item.isDamaged ? <DamagedItemCard name={item.id} /> : <OutboxItemCard item={item} />)}
      emptyState={<EmptyState icon="cloud-done-outline" title={t('outbox.empty')} message={t('outbox.emptyHelp')} />}
      footer={
        unsentItems.some(({ status }) => status === 'waiting') && (
          <Button
            variant="secondary"
            icon="refresh"
            label={t('outbox.tryNow')}
            isPending={reconnection.isPending}
            onPress={reconnection.run}
          />
        )
      }
    />
  );
}
