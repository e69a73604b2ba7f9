import { useTranslation } from 'react-i18next';

import { AssignmentSwitcher } from '../../components/AssignmentSwitcher';
import { Button } from '../../components/Button';
import { useContractWarningText } from '../../components/ContractWarning';
import { EmptyState } from '../../components/EmptyState';
import { HeroCard } from '../../components/HeroCard';
import { QueryList } from '../../components/QueryList';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useCalendar';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useSelectedAssignment } from '../../hooks/useSelectedAssignment';
import { getRequiredDate, selectContracts } from '../../lib/contractValidity';
import { getDocumentName } from '../../lib/documents';
import { getHealthRecordName } from '../../lib/health';
import { useContractCheck } from './useContractCheck';
import { useValidityText } from './useValidityText';
import { ValidityAxis, ValidityBar } from './ValidityTimeline';

function CredentialRow({ credential, contract }) {
  const { t } = useTranslation();
  const today = useToday();
  const openScreen = useOpenScreen();
  const getValidityText = useValidityText();
  const getWarningText = useContractWarningText();
  const { document, healthRecord, expiryDate, warning } = credential;

  return (
    <Row
      title={document ? getDocumentName(document, t) : getHealthRecordName(healthRecord, t)}
      alert={warning ? { tone: 'warning', text: getWarningText(warning) } : undefined}
      subtitle={getValidityText(expiryDate)}
      // A chevron would shorten this row's bar, and take it off the shared scale.
      trailing={null}
      onPress={document && (() => openScreen('Document', { documentId: document.id }))}
    >
      {warning?.kind === 'passportMargin' && (
        <Text variant="small" color="secondary">
          {t('validity.reasons.passportMargin')}
        </Text>
      )}
      <ValidityBar
        contract={contract}
        expiryDate={expiryDate}
        requiredDate={getRequiredDate(credential, contract, today)}
      />
    </Row>
  );
}

function ContractSummary({ contract, warningCount }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <HeroCard
      overline={contract.vesselName}
      title={warningCount > 0 ? t('validity.warningCount', { count: warningCount }) : t('validity.allValid')}
      subtitle={t('validity.passportRule')}
      facts={[
        { label: t('assignments.join'), value: formatDate(contract.plannedJoin) },
        { label: t('assignments.signOff'), value: formatDate(contract.plannedSignOff) },
      ]}
    />
  );
}

export function ValidityScreen() {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const { assignment: contract, switcherProps } = useSelectedAssignment(selectContracts);
  const { query, credentials } = useContractCheck(contract);
  const failingCredentials = credentials.filter(({ warning }) => warning);

  return (
    <QueryList
      query={query}
      header={
        credentials.length > 0 && (
          <>
            <AssignmentSwitcher {...switcherProps} />
            <ContractSummary contract={contract} warningCount={failingCredentials.length} />
            <ValidityAxis contract={contract} />
          </>
        )
      }
      isGrouped
      sections={[
        { label: t('validity.needsRenewal'), items: failingCredentials },
        { label: t('validity.lasts'), items: credentials.filter(({ warning }) => !warning) },
      ]}
      renderItem={(credential) => <CredentialRow credential={credential} contract={contract} />}
      emptyState={
        contract ? (
          <EmptyState
            icon="document-text-outline"
            title={t('validity.nothingToCheck')}
            message={t('validity.nothingToCheckHelp')}
            action={<Button icon="add" label={t('validity.addDocument')} onPress={() => openScreen('AddDocument')} />}
          />
        ) : (
          <EmptyState icon="calendar-outline" title={t('validity.noContract')} message={t('validity.noContractHelp')} />
        )
      }
    />
  );
}
