import { useTranslation } from 'react-i18next';

import { Callout } from '../../components/Callout';
import { useFormatters } from '../../hooks/useFormatters';

export function formatCountdown(seconds) {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** An error with a retry time shows the time left, and goes when it has run out. */
export function SignInError({ error, retrySeconds }) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();

  if (!error?.retryAfterSeconds) {
    return error && <Callout tone="danger" message={formatError(error)} />;
  }
  return (
    retrySeconds > 0 && (
      <Callout
        tone="danger"
        icon="lock-closed-outline"
        title={formatError(error)}
        message={t('signIn.retryIn', { time: formatCountdown(retrySeconds) })}
      />
    )
  );
}
