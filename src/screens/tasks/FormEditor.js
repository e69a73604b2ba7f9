import { Screen } from '../../components/Screen';
import { useFormEditor } from '../../hooks/useFormEditor';
import { isFormOpen } from '../../lib/forms';
import { AnswerField } from './AnswerField';
import { Attestation } from './Attestation';
import { FormActions } from './FormActions';
import { FormHeader } from './FormHeader';
import { FormProgress } from './FormProgress';

export function FormEditor({ form, onRefresh }) {
  const editor = useFormEditor(form);
  const { control } = editor;
  const { fields } = form.template;
  const isReadOnly = !isFormOpen(form);

  return (
    <Screen
      onRefresh={isReadOnly ? onRefresh : undefined}
      footer={isReadOnly ? null : <FormActions form={form} editor={editor} />}
    >
      <FormHeader form={form} />
      {!isReadOnly && <FormProgress form={form} control={control} />}
      {fields.map((field, index) => (
        <AnswerField key={field.key} formId={form.id} {...{ control, fields, index, isReadOnly }} />
      ))}
      {form.kind === 'declaration' && <Attestation control={control} isReadOnly={isReadOnly} />}
    </Screen>
  );
}
