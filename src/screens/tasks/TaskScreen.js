import { MissingRecord } from '../../components/QueryPlaceholder';
import { QueryScreen } from '../../components/Screen';
import { useForms } from '../../hooks/useForms';
import { isFormOpen } from '../../lib/forms';
import { FormEditor } from './FormEditor';

export function TaskScreen({ route }) {
  const formsQuery = useForms();
  const form = formsQuery.data?.find(({ id }) => id === route.params.formId);

  if (!form) {
    return <QueryScreen query={formsQuery}>{() => <MissingRecord />}</QueryScreen>;
  }
  // The office can replace the template of a form that has not been started, which leaves the revision as it is.
  const editorKey = JSON.stringify([form.id, form.revision, isFormOpen(form), form.template.fields]);
  return <FormEditor key={editorKey} form={form} onRefresh={formsQuery.refetch} />;
}
