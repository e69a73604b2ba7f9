import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Callout, ErrorCallout } from '../../components/Callout';
import { WriteStatus } from '../../components/WriteStatus';
import { useAction } from '../../hooks/useAction';
import { useOutbox, useOutboxItems } from '../../hooks/useOutbox';

export function PayslipMailAction({ payslip }) {
  const { t, i18n } = useTranslation();
  const outbox = useOutbox();
  const { id: payslipId, mailedTo } = payslip;
  const item = useOutboxItems('mailPayslip').find(({ payload }) => payload.payslipId === payslipId);
  const { run, isPending, error } = useAction(() =>
    outbox.enqueue('mailPayslip', { payslipId, language: i18n.language }),
  );

  if (item && item.status !== 'refused') {
    return <Callout tone="neutral" title={t('payslips.mail.waitingTitle')} message={t('payslips.mail.waiting')} />;
  }
  return (
    <>
      <ErrorCallout error={error} />
      <WriteStatus item={item} />
      {!item && mailedTo && <Callout tone="success" message={t('payslips.mail.sent', { email: mailedTo })} />}
      <Button
        variant="secondary"
        icon="mail-outline"
        label={t(mailedTo ? 'payslips.mail.sendAgain' : 'payslips.mail.send')}
        isPending={isPending}
        onPress={run}
      />
    </>
  );
}
