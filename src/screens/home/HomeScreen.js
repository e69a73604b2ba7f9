import { useTranslation } from 'react-i18next';

import { NotificationPrompt } from '../../components/NotificationPrompt';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useToday } from '../../hooks/useCalendar';
import { useCombinedQuery } from '../../hooks/useCombinedQuery';
import { useContractWarnings } from '../../hooks/useContractWarnings';
import { useDocuments } from '../../hooks/useDocuments';
import { useFormatters } from '../../hooks/useFormatters';
import { useForms } from '../../hooks/useForms';
import { useNotices } from '../../hooks/useNotices';
import { useOutboxItems } from '../../hooks/useOutbox';
import { useResource } from '../../hooks/useResource';
import { useFlag } from '../../hooks/useUser';
import { selectActiveAssignments } from '../../lib/assignments';
import { listAttentionItems } from '../../lib/attention';
import { getGreetingName } from '../../lib/greeting';
import { ShipTimeClearOffer } from '../voyage/ShipTimeClearOffer';
import { AssignmentCards } from './AssignmentCards';
import { AttentionSection } from './AttentionSection';
import { FirstSteps } from './FirstSteps';
import { MetricGrid } from './MetricGrid';
import { NoticeBell } from './NoticeBell';
import { Shortcuts } from './Shortcuts';
import { StatusCard } from './StatusCard';

export function HomeScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const canViewAssignments = useFlag('joining');
  const canViewNotices = useFlag('notices');
  const profile = useResource('profile');
  const notices = useNotices();
  const assignments = useResource('assignments');
  const documents = useDocuments();
  const forms = useForms();
  const healthRecords = useResource('healthRecords');
  const attentionQuery = useCombinedQuery({ assignments, documents, forms, healthRecords });

  const attentionItems = listAttentionItems({
    outboxItems: useOutboxItems(),
    forms: forms.data ?? [],
    documents: documents.data ?? [],
    healthRecords: healthRecords.data ?? [],
    warnings: useContractWarnings(),
    today,
  });
  const hasNoDocuments = documents.data?.length === 0;
  const isUnassigned = assignments.data ? selectActiveAssignments(assignments.data).length === 0 : !canViewAssignments;
  const name = getGreetingName(profile.data?.fullName ?? '');
  const heading = {
    overline: formatDate(today, 'dddd D MMMM'),
    title: name ? t('home.greeting', { name }) : t('home.greetingWithoutName'),
    action: canViewNotices && <NoticeBell unreadCount={notices.data?.unreadCount} />,
  };

  return (
    <Screen
      heading={heading}
      onRefresh={() => Promise.all([attentionQuery, notices, profile].map((query) => query.refetch()))}
    >
      {canViewAssignments && !assignments.data && !assignments.error && <Skeleton rowCount={2} />}
      {assignments.data && <AssignmentCards assignments={assignments.data} />}
      {isUnassigned && <StatusCard documents={documents.data} />}
      <ShipTimeClearOffer />
      <MetricGrid forms={forms.data} documents={documents.data} notices={notices.data} />
      {(attentionItems.length > 0 || !hasNoDocuments || !attentionQuery.data) && (
        <AttentionSection items={attentionItems} query={attentionQuery} />
      )}
      {hasNoDocuments && <FirstSteps />}
      <Shortcuts />
      <NotificationPrompt />
    </Screen>
  );
}
