import { useTranslation } from 'react-i18next';

import { AssignmentSwitcher } from '../../components/AssignmentSwitcher';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { PartPlaceholder } from '../../components/PartPlaceholder';
import { QueryList } from '../../components/QueryList';
import { Row } from '../../components/Row';
import { useCombinedQuery } from '../../hooks/useCombinedQuery';
import { useContractWarnings } from '../../hooks/useContractWarnings';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useResource } from '../../hooks/useResource';
import { useSelectedAssignment } from '../../hooks/useSelectedAssignment';
import { useFlag } from '../../hooks/useUser';
import { selectActiveAssignments } from '../../lib/assignments';
import { groupHealthRecords } from '../../lib/health';
import { HealthRecordRow } from './HealthRecordRow';
import { MedicalSection } from './MedicalSection';
import { ReadinessChecklist } from './ReadinessChecklist';
import { useContractCheck } from './useContractCheck';

function ValidityLink({ contract }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const count = useContractCheck(contract).credentials.filter(({ warning }) => warning).length;
  return (
    <RowGroup>
      <Row
        icon="calendar-outline"
        title={t('validity.title')}
        alert={count > 0 ? { tone: 'warning', text: t('validity.warningCount', { count }) } : undefined}
        subtitle={count > 0 ? undefined : t('validity.linkHelp')}
        onPress={() => openScreen('Validity', { assignmentId: contract.id })}
      />
    </RowGroup>
  );
}

export function HealthScreen() {
  const { t } = useTranslation();
  const recordsQuery = useResource('healthRecords');
  const { query: assignmentsQuery, assignment, switcherProps } = useSelectedAssignment(selectActiveAssignments);
  const { refetch } = useCombinedQuery({ healthRecords: recordsQuery, assignments: assignmentsQuery });
  const isAssignmentPending = useFlag('joining') && !assignmentsQuery.data;
  const warnings = useContractWarnings();
  const healthRecords = recordsQuery.data ?? [];

  return (
    <QueryList
      query={{ ...recordsQuery, refetch }}
      header={
        <>
          {isAssignmentPending && <PartPlaceholder query={assignmentsQuery} rowCount={3} />}
          <AssignmentSwitcher {...switcherProps} />
          {assignment && <ReadinessChecklist assignment={assignment} />}
          {Boolean(assignment?.plannedSignOff) && <ValidityLink contract={assignment} />}
          <MedicalSection healthRecords={healthRecords} warnings={warnings} />
        </>
      }
      isGrouped
      sections={Object.entries(groupHealthRecords(healthRecords)).map(([name, items]) => ({
        label: t(`health.sections.${name}`),
        items,
      }))}
      renderItem={(record) => <HealthRecordRow record={record} warning={warnings[record.id]} />}
      emptyState={
        healthRecords.length > 0 ? null : (
          <EmptyState icon="pulse-outline" title={t('health.noRecords')} message={t('health.noRecordsHelp')} />
        )
      }
    />
  );
}
