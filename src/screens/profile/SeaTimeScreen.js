import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { useSeaTime } from '../../hooks/useSeaTime';
import { useShareServiceRecord } from '../../hooks/useShareServiceRecord';
import { ContractRow } from './ContractRow';
import { RevalidationProgress, SeaTimeHero, SeaTimeTotals } from './SeaTimeSummary';

const VIEWS = ['contracts', 'totals', 'revalidation'];

export function SeaTimeScreen({ navigation }) {
  const { t } = useTranslation();
  const seaTimeQuery = useSeaTime();
  const seaTime = seaTimeQuery.data;
  const sharing = useShareServiceRecord(seaTime);
  const [selectedView, setSelectedView] = useState('contracts');
  const hasSeaTime = seaTime?.totalDayCount > 0;
  const view = hasSeaTime ? selectedView : 'contracts';

  return (
    <QueryList
      query={seaTimeQuery}
      header={
        hasSeaTime && (
          <>
            <SeaTimeHero seaTime={seaTime} />
            <SegmentedControl
              options={VIEWS.map((value) => ({ value, label: t(`seaTime.views.${value}`) }))}
              value={view}
              onChange={setSelectedView}
            />
            {view === 'totals' && <SeaTimeTotals seaTime={seaTime} />}
            {view === 'revalidation' && <RevalidationProgress routes={seaTime.revalidationRoutes} />}
          </>
        )
      }
      listFooter={
        hasSeaTime ? (
          <Text variant="small" color="secondary">
            {t('seaTime.method')}
          </Text>
        ) : null
      }
      sections={seaTime && view === 'contracts' ? [{ items: seaTime.contracts }] : []}
      isGrouped
      renderItem={(contract) => <ContractRow contract={contract} isDetailed />}
      emptyState={
        hasSeaTime ? null : (
          <EmptyState
            icon="boat-outline"
            title={t('seaTime.empty')}
            message={t('seaTime.emptyHelp')}
            action={
              <Button
                variant="secondary"
                label={t('seaTime.reportMissing')}
                onPress={() => navigation.navigate('EditProfile', { focusesNote: true })}
              />
            }
          />
        )
      }
      footer={
        seaTime && (
          <>
            {sharing.error && (
              <Callout
                tone="danger"
                message={t(sharing.error.isUnreachable ? 'errors.unreachable' : 'seaTime.shareFailed')}
              />
            )}
            <Button
              icon="share-outline"
              label={t('seaTime.share')}
              isPending={sharing.isPending}
              onPress={sharing.run}
            />
          </>
        )
      }
    />
  );
}
