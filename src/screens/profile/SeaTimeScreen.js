import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { useSeaTime } from '../../hooks/useSeaTime';
import { useShareServiceRecord } from '../../hooks/useShareServiceRecord';
import { ContractRow } from './ContractRow';
import { SeaTimeSummary } from './SeaTimeSummary';

export function SeaTimeScreen({ navigation }) {
  const { t } = useTranslation();
  const seaTimeQuery = useSeaTime();
  const seaTime = seaTimeQuery.data;
  const sharing = useShareServiceRecord(seaTime);

  return (
    <QueryList
      query={seaTimeQuery}
      header={seaTime?.totalDayCount > 0 && <SeaTimeSummary seaTime={seaTime} />}
      sections={[{ label: t('seaTime.contracts'), items: seaTime?.contracts ?? [] }]}
      isGrouped
      renderItem={(contract) => <ContractRow contract={contract} isDetailed />}
      emptyState={
        <EmptyState
          icon="boat-outline"
          title={t('seaTime.empty')}
          message={t('seaTime.emptyHelp')}
          action={
            <Button
              variant="secondary"
              label={t('seaTime.reportMissing')}
              onPress={() => navigation.navigate('EditProfile')}
            />
          }
        />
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
