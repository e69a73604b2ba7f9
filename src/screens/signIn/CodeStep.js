import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, TextButton } from '../../components/Button';
import { useConfirm } from '../../components/Confirmation';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useCountdown } from '../../hooks/useCountdown';
import { useSession } from '../../hooks/useSession';
import { space } from '../../theme';
import { CODE_LENGTH, CodeInput } from './CodeInput';
import { formatCountdown, SignInError } from './SignInError';
import { StepHeading } from './StepHeading';

const RESEND_DELAY_SECONDS = 60;

export function CodeStep({ email, onChangeEmail }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { requestCode, signIn } = useSession();
  const [code, setCode] = useState('');
  const [error, setError] = useState(null);
  const [resendSeconds, startResendCountdown] = useCountdown(RESEND_DELAY_SECONDS);
  const [retrySeconds, startRetryCountdown] = useCountdown();
  const isLockedOut = error?.code === 'locked_out' && retrySeconds > 0;

  async function runRequest(sendRequest) {
    setError(null);
    try {
      await sendRequest();
    } catch (requestError) {
      setError(requestError);
      startRetryCountdown(requestError.retryAfterSeconds ?? 0);
      if (!requestError.isUnreachable) {
        setCode('');
      }
      throw requestError;
    }
  }

  function confirmDiscard(count) {
    return confirm({
      title: t('signIn.discardTitle'),
      message: t('signIn.discardMessage', { count }),
      confirmLabel: t('signIn.discardConfirm'),
      isDestructive: true,
    });
  }

  const verification = useAction((enteredCode) =>
    runRequest(async () => {
      if (!(await signIn({ email, code: enteredCode, confirmDiscard }))) {
        onChangeEmail();
      }
    }),
  );
  const resend = useAction(() =>
    runRequest(async () => {
      await requestCode(email);
      startResendCountdown(RESEND_DELAY_SECONDS);
    }),
  );

  function handleCodeChange(newCode) {
    setCode(newCode);
    if (newCode.length === CODE_LENGTH && newCode !== code && !isLockedOut) {
      verification.run(newCode);
    }
  }

  const resendWaitSeconds = Math.max(resendSeconds, retrySeconds);
  return (
    <>
      <StepHeading title={t('signIn.codeTitle')}>
        {t('signIn.codeSentTo')} <Text variant="smallStrong">{email}</Text>.{'\n'}
        {t('signIn.codeLifetime')}
      </StepHeading>
      <CodeInput
        label={t('signIn.code')}
        value={code}
        onChange={handleCodeChange}
        isInvalid={error?.code === 'wrong_code' && code === ''}
      />
      <SignInError error={error} retrySeconds={retrySeconds} />
      <View>
        <Button
          label={t('signIn.signIn')}
          isPending={verification.isPending}
          isDisabled={isLockedOut || code.length < CODE_LENGTH}
          onPress={() => verification.run(code)}
        />
        <View style={styles.links}>
          <TextButton
            label={
              resendWaitSeconds > 0
                ? t('signIn.resendIn', { time: formatCountdown(resendWaitSeconds) })
                : t('signIn.resend')
            }
            isDisabled={resendWaitSeconds > 0 || resend.isPending}
            onPress={resend.run}
          />
          <TextButton label={t('signIn.changeEmail')} onPress={onChangeEmail} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.lg },
});
