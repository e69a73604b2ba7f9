import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '../../components/Callout';
import { DismissWriteButton } from '../../components/DismissWriteButton';
import { Text } from '../../components/Text';
import { WriteStatus } from '../../components/WriteStatus';
import { useToday } from '../../hooks/useCalendar';
import { useFormatters } from '../../hooks/useFormatters';
import { isFormOpen, isFormOverdue, isFormReturned } from '../../lib/forms';

// The navigation bar of a small phone truncates a longer title.
const MAX_BAR_TITLE_LENGTH = 24;

function LockedStatus({ form }) {
  const { t } = useTranslation();
  const { formatTimeWithDate } = useFormatters();
  const sentText = form.submittedAt && t('tasks.sentAt', { time: formatTimeWithDate(form.submittedAt) });

  if (form.isSubmissionWaiting) {
    return <Callout tone="neutral" title={t('tasks.submittedOnPhone')} message={t('tasks.waitingHelp')} />;
  }
  const isAccepted = form.status === 'accepted';
  return (
    <Callout
      tone={isAccepted ? 'success' : 'info'}
      icon={isAccepted ? undefined : 'lock-closed-outline'}
      title={t([`tasks.status.${form.status}`, 'tasks.status.unknown'])}
      message={[sentText, t(isAccepted ? 'tasks.acceptedHelp' : 'tasks.lockedHelp')].filter(Boolean).join(' ')}
    />
  );
}

/** The title, in the navigation bar if it fits there, and the form's status. */
export function FormHeader({ form }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const navigation = useNavigation();
  const today = useToday();
  const { title } = form.template;
  const isOpen = isFormOpen(form);
  const isTitleLong = title.length > MAX_BAR_TITLE_LENGTH;
  const barTitle = isTitleLong ? t('tasks.detailTitle') : title;

  useLayoutEffect(() => navigation.setOptions({ title: barTitle }), [navigation, barTitle]);

  return (
    <>
      {isTitleLong && (
        <Text variant="subtitle" role="heading">
          {title}
        </Text>
      )}
      {!isOpen && <LockedStatus form={form} />}
      {form.write?.status === 'refused' && (
        <WriteStatus item={form.write}>{!isOpen && <DismissWriteButton item={form.write} />}</WriteStatus>
      )}
      {isFormReturned(form) && (
        <Callout tone="warning" icon="arrow-undo-outline" title={t('tasks.returned')} message={form.staffComment} />
      )}
      {isFormOverdue(form, today) && (
        <Text variant="small" color="secondary">
          <Text variant="smallStrong" color="danger">
            {t('tasks.overdue', { date: formatShortDate(form.dueDate) })}
          </Text>
          {` · ${t('tasks.overdueHelp')}`}
        </Text>
      )}
    </>
  );
}
