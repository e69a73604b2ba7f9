import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { Row } from '../../components/Row';
import { useToday } from '../../hooks/useCalendar';
import { useFormatters } from '../../hooks/useFormatters';
import { useForms } from '../../hooks/useForms';
import { groupForms, isFormOpen, isFormOverdue } from '../../lib/forms';
import { FormStatusChip } from './FormStatusChip';

function TaskRow({ form, onPress }) {
  const { t } = useTranslation();
  const { formatShortDate, getDateOfInstant } = useFormatters();
  const today = useToday();

  function getDateProps() {
    const date = formatShortDate(form.dueDate);
    if (isFormOverdue(form, today)) {
      return { alert: { text: t('tasks.overdue', { date }), tone: 'danger' } };
    }
    if (form.isSubmissionWaiting) {
      return { subtitle: t('tasks.submittedOnPhone') };
    }
    if (!isFormOpen(form) && form.submittedAt) {
      return { subtitle: t('tasks.sentOn', { date: formatShortDate(getDateOfInstant(form.submittedAt)) }) };
    }
    return form.dueDate === today
      ? { alert: { text: t('tasks.dueToday'), tone: 'warning' } }
      : { subtitle: t('tasks.due', { date }) };
  }

  return (
    <Row
      icon={form.kind === 'declaration' ? 'create-outline' : 'reader-outline'}
      title={form.template.title}
      {...getDateProps()}
      chip={<FormStatusChip form={form} />}
      onPress={onPress}
    />
  );
}

export function TasksScreen({ navigation }) {
  const { t } = useTranslation();
  const formsQuery = useForms();
  const { openForms, sentForms } = groupForms(formsQuery.data ?? []);

  return (
    <QueryList
      query={formsQuery}
      heading={{ overline: t('tasks.overline'), title: t('tasks.title') }}
      sections={[
        { label: t('tasks.toDo'), items: openForms },
        { label: t('tasks.sent'), items: sentForms },
      ]}
      isGrouped
      renderItem={(form) => <TaskRow form={form} onPress={() => navigation.navigate('Task', { formId: form.id })} />}
      emptyState={<EmptyState icon="checkbox-outline" title={t('tasks.empty')} message={t('tasks.emptyHelp')} />}
    />
  );
}
