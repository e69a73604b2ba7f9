import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ErrorCallout } from '../../components/Callout';
import { useConfirm } from '../../components/Confirmation';
import { useAction } from '../../hooks/useAction';
import { useDevice, useUserScope } from '../../hooks/useAppContext';
import { useSession } from '../../hooks/useSession';
import { countUnsentItems } from '../../offline/userDirectories';

/** Asks even when nothing is unsent: signing in again needs e-mail, which a user on board may not have. */
export function SignOutButton() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { files } = useDevice();
  const { userId } = useUserScope();
  const { signOut } = useSession();

  const signingOut = useAction(async () => {
    const count = await countUnsentItems(files, userId);
    const text =
      count > 0
        ? {
            title: t('settings.unsentTitle', { count }),
            message: `${t('settings.unsentMessage')} ${t('settings.signInAgain')}`,
            confirmLabel: t('settings.deleteAndSignOut'),
          }
        : {
            title: t('settings.signOutTitle'),
            message: `${t('settings.signOutMessage')} ${t('settings.signInAgain')}`,
            confirmLabel: t('settings.confirmSignOut'),
          };
    return (await confirm({ ...text, cancelLabel: t('settings.staySignedIn'), isDestructive: true })) && signOut();
  });

  return (
    <>
      <ErrorCallout error={signingOut.error} />
      <Button variant="danger" icon="log-out-outline" label={t('settings.signOut')} onPress={signingOut.run} />
    </>
  );
}
