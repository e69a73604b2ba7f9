import { memo } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Callout } from '../../components/Callout';
import { DateField } from '../../components/DateField';
import { Field } from '../../components/Field';
import { TextField } from '../../components/TextField';
import { useFormatters } from '../../hooks/useFormatters';
import { getFieldName, isAnswered, isFieldRequired } from '../../lib/formValues';
import { MAX_TEXT_LENGTH } from '../../lib/limits';
import { ChoiceField, YesNoField } from './ChoiceFields';
import { SignatureField } from './SignatureField';

/** One question of a template. It subscribes to its own value and error alone, so typing renders no other field. */
export const AnswerField = memo(function AnswerField({ control, formId, fields, index, isReadOnly }) {
  const { t } = useTranslation();
  const { formatFieldError } = useFormatters();
  const field = fields[index];
  const isRequired = useWatch({ control, compute: (values) => isFieldRequired(field, fields, values) });
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({
    control,
    name: getFieldName(index),
    // The library's own required rule would refuse false.
    rules: {
      validate: { required: (answer, values) => isAnswered(answer) || !isFieldRequired(field, fields, values) },
    },
  });

  // A change of another answer can make this one optional without validating it again.
  const hasError = error && (error.type !== 'required' || isRequired);
  const fieldProps = {
    ref,
    label: field.label,
    isRequired: isRequired && !isReadOnly,
    error: hasError ? formatFieldError({ code: error.type }) : undefined,
  };
  const props = { ...fieldProps, value, onChange, isReadOnly };
  const placeholder = isReadOnly ? t('tasks.unanswered') : undefined;

  switch (field.type) {
    case 'text':
      return <TextField {...props} isGrowing maxLength={MAX_TEXT_LENGTH} placeholder={placeholder} />;
    case 'date':
      return <DateField {...props} isClearable={!isRequired} placeholder={placeholder} />;
    case 'bool':
      return <YesNoField {...props} />;
    case 'choice':
      return <ChoiceField {...props} options={field.options} placeholder={placeholder} />;
    case 'signature':
      return <SignatureField {...props} formId={formId} fieldKey={field.key} />;
    default:
      return (
        <Field {...fieldProps}>
          <Callout tone="warning" message={t('tasks.unknownField')} />
        </Field>
      );
  }
});
