import { useTranslation } from 'react-i18next';

import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useSeaTimeFormatters } from '../../hooks/useSeaTime';

/** contract is one of calculateSeaTime's contracts. */
export function ContractRow({ contract, isDetailed = false }) {
  const { t } = useTranslation();
  const { formatDays, formatPeriod } = useSeaTimeFormatters();
  const isNarrow = useIsNarrow();
  const { vesselName, vesselType, rank, dayCount, creditedDayCount } = contract;
  const period = formatPeriod(contract);

  return (
    <Row
      icon={isNarrow ? undefined : 'boat-outline'}
      title={vesselName}
      subtitle={isDetailed ? `${rank} · ${vesselType}\n${period}` : [rank, period].join(isNarrow ? '\n' : ' · ')}
      chip={
        <Text variant="monoSmall" color="secondary" aria-label={formatDays(dayCount)}>
          {t('seaTime.duration.days', { days: dayCount })}
        </Text>
      }
    >
      {isDetailed && creditedDayCount < dayCount && (
        <Text variant="small" color="warning">
          {t('seaTime.overlap', { count: dayCount - creditedDayCount })}
        </Text>
      )}
    </Row>
  );
}
