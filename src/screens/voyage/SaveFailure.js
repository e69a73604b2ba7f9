import { useTranslation } from 'react-i18next';

import { Callout } from '../../components/Callout';

/** Shows that a choice could not be written to the phone's storage, if there is an error. */
export function SaveFailure({ error }) {
  const { t } = useTranslation();
  return error ? <Callout tone="danger" message={t('voyage.saveFailed')} /> : null;
}
