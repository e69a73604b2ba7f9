import { useTranslation } from 'react-i18next';

import { useToday } from '../hooks/useCalendar';
import { useFormatters } from '../hooks/useFormatters';
import { useOpenScreen } from '../hooks/useOpenScreen';
import { Callout } from './Callout';

/** Returns a function from a value of useContractWarnings to a row's short alert, such as "Renew by 2 Feb 2027". */
export function useContractWarningText() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  return ({ renewBy }) =>
    renewBy > today ? t('validity.renewBy', { date: formatDate(renewBy) }) : t('validity.renewNow');
}

/** warning is a value of useContractWarnings, and may be undefined. */
export function ContractWarning({ warning }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const getWarningText = useContractWarningText();

  return warning ? (
    <Callout
      tone="warning"
      title={getWarningText(warning)}
      message={t(`validity.explanations.${warning.kind}`, { vesselName: warning.vesselName })}
      onPress={() => openScreen('Validity', { assignmentId: warning.assignmentId })}
    />
  ) : null;
}
