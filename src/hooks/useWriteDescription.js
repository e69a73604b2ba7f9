import { useTranslation } from 'react-i18next';

import { WRITES } from '../offline/writes';

/** Returns a function from an outbox item to its { icon, title, screen, params }. */
export function useWriteDescription() {
  const { t } = useTranslation();
  return (item) => WRITES[item.type].describe(item.payload, t);
}
