import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, RowGroup } from '../../components/Card';
import { FactRow, HeroCard } from '../../components/HeroCard';
import { ProgressBar, ProgressRing } from '../../components/Progress';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useCalendar';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { calculateContractProgress, getAssignmentPhase, selectJoiningAssignments } from '../../lib/assignments';
import { countDaysBetween } from '../../lib/dates';
import { evaluateReadiness } from '../../lib/readiness';
import { space } from '../../theme';

const formatRankAndVesselType = ({ rank, vesselType }) => [rank, vesselType].filter(Boolean).join(' · ');

function getJoinLabel(dayCount, t) {
  if (dayCount < 0) {
    return t('home.plannedJoin');
  }
  return dayCount === 0 ? t('home.joinToday') : t('home.joinIn', { count: dayCount });
}

function OnboardCard({ assignment, titleVariant, onPress }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { servedDayCount, remainingDayCount, fraction } = calculateContractProgress(assignment, useToday());
  const formatDays = (count) => t('home.dayCount', { count: Math.abs(count) });
  const plannedFacts =
    fraction === null
      ? [{ label: t('home.joined'), value: formatDate(assignment.plannedJoin) }]
      : [
          { label: t(remainingDayCount < 0 ? 'home.overrun' : 'home.remaining'), value: formatDays(remainingDayCount) },
          { label: t('assignments.signOff'), value: formatDate(assignment.plannedSignOff) },
        ];

  return (
    <HeroCard
      overline={t('assignments.statuses.onboard')}
      title={assignment.vesselName}
      titleVariant={titleVariant}
      subtitle={formatRankAndVesselType(assignment)}
      facts={[{ label: t('home.served'), value: formatDays(servedDayCount) }, ...plannedFacts]}
      onPress={onPress}
    >
      {fraction !== null && (
        <ProgressBar label={t('home.contractProgress')} fraction={fraction} color="onHero" trackColor="heroLine" />
      )}
    </HeroCard>
  );
}

/** Below an on-board card it is a plain card, so that the screen has one hero. */
function NextAssignmentCard({ assignment, titleVariant, isSecondary, onPress }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const { vesselName, status, plannedJoin, port } = assignment;
  const { percent, metCount, itemCount } = evaluateReadiness(assignment, today);
  const hasChecklist = percent !== null;
  const overline = `${t('assignments.phases.next')} · ${t(`assignments.statuses.${status}`)}`;
  const facts = [
    { label: getJoinLabel(countDaysBetween(today, plannedJoin), t), value: formatDate(plannedJoin) },
    { label: t('home.port'), value: port },
    {
      label: t('home.ready'),
      value: hasChecklist ? t('home.readyCount', { metCount, itemCount }) : t('assignments.noChecklist'),
    },
  ];

  if (!isSecondary) {
    return (
      <HeroCard
        {...{ overline, titleVariant, facts, onPress }}
        title={vesselName}
        subtitle={formatRankAndVesselType(assignment)}
        aside={hasChecklist && <ProgressRing label={t('assignments.readiness')} percent={percent} />}
      />
    );
  }
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.top}>
        <View style={styles.text}>
          <Text variant="overline" color="muted">
            {overline}
          </Text>
          <Text variant="subtitle">{vesselName}</Text>
          <Text variant="small" color="secondary">
            {formatRankAndVesselType(assignment)}
          </Text>
        </View>
        {hasChecklist && <ProgressRing label={t('assignments.readiness')} percent={percent} isOnHero={false} />}
      </View>
      <FactRow facts={facts} />
    </Card>
  );
}

function HomeboundCard({ assignment, onPress }) {
  const { t } = useTranslation();
  const { travelLegs, hotel, portAgent } = assignment;
  if (travelLegs.length === 0 && !hotel && !portAgent) {
    return null;
  }
  return (
    <RowGroup>
      <Row
        icon="airplane-outline"
        title={t('assignments.phases.homebound')}
        subtitle={t('home.signedOff', { vesselName: assignment.vesselName })}
        onPress={onPress}
      />
    </RowGroup>
  );
}

const CARDS_BY_PHASE = { homebound: HomeboundCard, onboard: OnboardCard, next: NextAssignmentCard };

export function AssignmentCards({ assignments }) {
  const openScreen = useOpenScreen();
  const titleVariant = useIsNarrow() ? 'subtitle' : 'title';
  const shownAssignments = selectJoiningAssignments(assignments, useToday());
  const isOnboard = shownAssignments.some(({ status }) => status === 'onboard');

  return shownAssignments.map((assignment) => {
    const AssignmentCard = CARDS_BY_PHASE[getAssignmentPhase(assignment)];
    return (
      <AssignmentCard
        key={assignment.id}
        assignment={assignment}
        titleVariant={titleVariant}
        isSecondary={isOnboard}
        onPress={() => openScreen('Joining', { assignmentId: assignment.id })}
      />
    );
  });
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1, gap: 2 },
});
