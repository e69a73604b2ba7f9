import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../hooks/useConnection';
import { useFormatters } from '../hooks/useFormatters';
import { Callout } from './Callout';

/** Shows, on the write's own screen, that an outbox item is waiting or was refused. item may be undefined. */
export function WriteStatus({ item, children }) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const isOnline = useIsOnline();

  if (!item) {
    return null;
  }
  const props =
    item.status === 'refused'
      ? { tone: 'danger', title: t('outbox.refused'), message: formatError(item.refusal) }
      : {
          tone: 'neutral',
          title: t('outbox.title'),
          message: t(isOnline ? 'outbox.itemSending' : 'outbox.itemWaiting'),
        };
  return <Callout {...props}>{children}</Callout>;
}
