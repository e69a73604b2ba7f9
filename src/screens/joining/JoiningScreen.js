import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AssignmentSwitcher } from '../../components/AssignmentSwitcher';
import { Callout } from '../../components/Callout';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useSelectedAssignment } from '../../hooks/useSelectedAssignment';
import { selectJoiningAssignments } from '../../lib/assignments';
import { space } from '../../theme';
import { ScanDownloadCard } from '../documents/ScanDownloadCard';
import { StepTimeline } from './StepTimeline';
import { TravelDetails } from './TravelDetails';

const STATUS_TONES = { proposed: 'warning', confirmed: 'success', joining: 'info', onboard: 'info' };

function AssignmentHeading({ assignment: { vesselName, port, plannedJoin, status } }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isHomebound = status === 'completed';
  // port and plannedJoin describe the outward journey, so they would mislead above the journey home.
  const overline = isHomebound ? t('assignments.phases.homebound') : `${port} · ${formatDate(plannedJoin)}`;
  return (
    <View style={styles.heading}>
      <View style={styles.headingText}>
        <Text variant="overline" color="muted">
          {overline}
        </Text>
        <Text variant="title" role="heading">
          {vesselName}
        </Text>
      </View>
      {!isHomebound && <Chip tone={STATUS_TONES[status]} label={t(`assignments.statuses.${status}`)} />}
    </View>
  );
}

function AssignmentDetails({ assignment }) {
  const { t } = useTranslation();
  const { status, joiningSteps, travelLegs } = assignment;
  const isPreparing = status === 'proposed' || status === 'confirmed';
  const timeline =
    joiningSteps.length > 0 ? (
      <StepTimeline steps={joiningSteps} />
    ) : (
      isPreparing && <Callout tone="neutral" title={t('joining.noSteps')} message={t('joining.noStepsHelp')} />
    );

  // Once travel has begun, the tickets and contacts matter more than the steps.
  return (
    <>
      <AssignmentHeading assignment={assignment} />
      {isPreparing && timeline}
      {status === 'completed' && travelLegs.length === 0 && (
        <Callout tone="neutral" title={t('joining.noTravel')} message={t('joining.noTravelHelp')} />
      )}
      <TravelDetails assignment={assignment} />
      <ScanDownloadCard />
      {!isPreparing && status !== 'completed' && timeline}
    </>
  );
}

export function JoiningScreen() {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const { query, assignment, switcherProps } = useSelectedAssignment(selectJoiningAssignments);

  return (
    <QueryList
      query={query}
      header={
        assignment && (
          <>
            <AssignmentSwitcher {...switcherProps} />
            <AssignmentDetails assignment={assignment} />
          </>
        )
      }
      isGrouped
      sections={[{ label: t('joining.updates'), items: assignment?.updates ?? [] }]}
      renderItem={({ text, postedAt }) => <Row title={text} subtitle={formatInstant(postedAt)} />}
      emptyState={
        assignment ? null : (
          <EmptyState icon="airplane-outline" title={t('joining.empty')} message={t('joining.emptyHelp')} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  headingText: { maxWidth: '100%' },
});
