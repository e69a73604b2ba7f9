import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '../../components/Card';
import { HeroCard } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';
import { ProgressRing } from '../../components/Progress';
import { Row } from '../../components/Row';
import { useToday } from '../../hooks/useCalendar';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { evaluateReadiness, getReadinessLink } from '../../lib/readiness';

function getMarker({ met, reasonCode }) {
  if (met) {
    return { name: 'checkmark-circle', color: 'success' };
  }
  return reasonCode === 'awaiting_verification'
    ? { name: 'time', color: 'info' }
    : { name: 'close-circle', color: 'danger' };
}

function ChecklistRow({ item }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const link = getReadinessLink(item);
  // The codes describe documents, so an item that staff decide shows only their own words.
  const derivedReason = t([`health.reasons.${link ? item.reasonCode : 'unknown'}`, 'health.reasons.unknown']);
  const reasons = item.met ? [] : [(link || !item.reason) && derivedReason, item.reason].filter(Boolean);

  return (
    <Row
      leading={
        <View accessible role="img" aria-label={t(item.met ? 'health.met' : 'health.missing')}>
          <Icon {...getMarker(item)} size={24} />
        </View>
      }
      title={item.label}
      subtitle={reasons.join('\n')}
      onPress={link ? () => openScreen(link.screen, link.params) : undefined}
    />
  );
}

export function ReadinessChecklist({ assignment }) {
  const { t } = useTranslation();
  const { items, metCount, itemCount, percent } = evaluateReadiness(assignment, useToday());
  const { vesselName } = assignment;

  if (percent === null) {
    return (
      <HeroCard overline={vesselName} title={t('assignments.noChecklist')} subtitle={t('health.noChecklistHelp')} />
    );
  }
  return (
    <>
      <HeroCard
        overline={vesselName}
        title={metCount === itemCount ? t('health.allMet') : t('health.missingCount', { count: itemCount - metCount })}
        subtitle={t('health.metOf', { metCount, itemCount })}
        aside={<ProgressRing label={t('assignments.readiness')} percent={percent} />}
      />
      <RowGroup>
        {items.map((item) => (
          <ChecklistRow key={item.id} item={item} />
        ))}
      </RowGroup>
    </>
  );
}
