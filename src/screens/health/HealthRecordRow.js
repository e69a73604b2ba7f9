import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { useContractWarningText } from '../../components/ContractWarning';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useCalendar';
import { useFormatters } from '../../hooks/useFormatters';
import { getHealthRecordIcon, getHealthRecordName, getHealthState } from '../../lib/health';
import { useValidityText } from './useValidityText';

const STATE_TONES = { valid: 'success', expiring: 'warning', expired: 'danger', unfit: 'danger' };

/** record needs kind and validUntil. warning is its value of useContractWarnings, if it has one. */
export function HealthRecordRow({ record, warning, onPress }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const getValidityText = useValidityText();
  const getWarningText = useContractWarningText();
  const state = getHealthState(record, useToday());
  const hasValidity = !record.isSuperseded && state !== 'unfit';

  return (
    <Row
      icon={getHealthRecordIcon(record.kind)}
      title={getHealthRecordName(record, t)}
      subtitle={[record.result, record.date && formatDate(record.date)].filter(Boolean).join(' · ')}
      chip={!record.isSuperseded && <Chip tone={STATE_TONES[state]} label={t(`health.states.${state}`)} />}
      onPress={onPress}
    >
      {hasValidity && (
        <Text variant="small" color="secondary">
          {getValidityText(record.validUntil)}
        </Text>
      )}
      {warning && (
        <Text variant="smallStrong" color="warning">
          {getWarningText(warning)}
        </Text>
      )}
    </Row>
  );
}
