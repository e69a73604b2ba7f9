import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../components/TextField';
import { useFormatters } from '../../hooks/useFormatters';
import { MAX_TEXT_LENGTH } from '../../lib/limits';
import { MAX_PHONE_LENGTH } from '../../lib/phones';
import { getChangeStatus, isAcceptablePhone, PROFILE_FIELD_PATHS } from '../../lib/profile';

const PHONE_INPUT = { keyboardType: 'phone-pad', maxLength: MAX_PHONE_LENGTH, returnKeyType: 'done' };
const LONG_TEXT_INPUT = { multiline: true, maxLength: MAX_TEXT_LENGTH };
const NAME_INPUT = { autoCapitalize: 'words', autoCorrect: false, returnKeyType: 'next', submitBehavior: 'submit' };

// Autofill is off for the next of kin, because it would offer the user's own name and number.
const INPUT_PROPS = {
  phone: { ...PHONE_INPUT, autoComplete: 'tel' },
  address: { ...LONG_TEXT_INPUT, autoComplete: 'street-address', autoCapitalize: 'words' },
  nextOfKinName: { ...NAME_INPUT, autoComplete: 'off' },
  nextOfKinRelation: { ...NAME_INPUT, autoComplete: 'off' },
  nextOfKinPhone: { ...PHONE_INPUT, autoComplete: 'off' },
  correctionNote: { ...LONG_TEXT_INPUT, autoComplete: 'off' },
};

/** name is a key of PROFILE_FIELD_PATHS. The return key moves to nextName. */
export function ProfileField({ form, profile, name, nextName, hintText, autoFocus }) {
  const { t } = useTranslation();
  const { formatFieldError } = useFormatters();
  const acceptedValue = profile.acceptedValues[name];
  const isPhone = INPUT_PROPS[name].keyboardType === PHONE_INPUT.keyboardType;
  const { field, fieldState } = useController({
    control: form.control,
    name,
    rules: { validate: (value) => !isPhone || isAcceptablePhone(value, acceptedValue) || 'invalid_phone' },
  });
  const refusedItem = profile.refusedItems.findLast(({ payload }) => payload.edits[name] === field.value);
  const error = fieldState.error
    ? { code: fieldState.error.message }
    : refusedItem?.refusal.fields?.[PROFILE_FIELD_PATHS[name]];
  const isUnderReview = Boolean(getChangeStatus(profile, [name]) && acceptedValue);
  const text = isUnderReview ? t('profile.acceptedValue', { value: acceptedValue }) : hintText;

  return (
    <TextField
      {...field}
      {...INPUT_PROPS[name]}
      autoFocus={autoFocus}
      label={t(`profile.fields.${name}`)}
      error={error && formatFieldError(error)}
      hint={text && { text }}
      onSubmitEditing={nextName && (() => form.setFocus(nextName))}
    />
  );
}
