import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, TextButton } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { TextField } from '../../components/TextField';
import { useAction } from '../../hooks/useAction';
import { useCountdown } from '../../hooks/useCountdown';
import { useSession } from '../../hooks/useSession';
import { SignInError } from './SignInError';
import { StepHeading } from './StepHeading';

const EMAIL_PATTERN = /^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$/;
const EMAIL_RULES = { validate: (email) => EMAIL_PATTERN.test(email) };

export function EmailStep({ initialEmail, onContinue }) {
  const { t } = useTranslation();
  const { endReason, requestCode } = useSession();
  const { control, handleSubmit, setError } = useForm({ defaultValues: { email: initialEmail } });
  const [retrySeconds, startRetryCountdown] = useCountdown();

  const request = useAction(async (email) => {
    try {
      await requestCode(email);
    } catch (error) {
      if (error.fields?.email) {
        setError('email', { type: 'server' });
        return false;
      }
      startRetryCountdown(error.retryAfterSeconds ?? 0);
      throw error;
    }
    onContinue(email);
  });
  const sendCode = handleSubmit(({ email }) => request.run(email.trim()));
  const enterExistingCode = handleSubmit(({ email }) => onContinue(email.trim()));
  // A mail may have gone out although its request failed, and an earlier code still works.
  const mayHaveCode = request.error?.isUnreachable || request.error?.code === 'too_many_codes';

  return (
    <>
      <StepHeading title={t('signIn.emailTitle')}>{t('signIn.emailHelp')}</StepHeading>
      {endReason && !request.error && (
        <Callout tone="warning" message={t([`signIn.endReasons.${endReason}`, 'signIn.endReasons.session_expired'])} />
      )}
      <Controller
        control={control}
        name="email"
        rules={EMAIL_RULES}
        render={({ field, fieldState }) => (
          <TextField
            {...field}
            label={t('signIn.email')}
            error={fieldState.error && t('signIn.invalidEmail')}
            icon="mail-outline"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            maxLength={254}
            onSubmitEditing={() => sendCode()}
          />
        )}
      />
      <SignInError error={request.error} retrySeconds={retrySeconds} />
      <Button
        label={t('signIn.sendCode')}
        trailingIcon="arrow-forward"
        isPending={request.isPending}
        onPress={sendCode}
      />
      {mayHaveCode && <TextButton label={t('signIn.haveCode')} onPress={enterExistingCode} />}
    </>
  );
}
