import { createContext, useCallback, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

const ConfirmContext = createContext(null);

/** Returns confirm({ title, message, confirmLabel, cancelLabel?, isDestructive? }), which resolves with a boolean. */
export function useConfirm() {
  return useContext(ConfirmContext);
}

export function ConfirmationProvider({ children }) {
  const { t } = useTranslation();
  const [request, setRequest] = useState(null);
  const confirm = useCallback((options) => new Promise((resolve) => setRequest({ ...options, resolve })), []);

  function closeRequest(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <Sheet title={request.title} onClose={() => closeRequest(false)}>
          <Text color="secondary">{request.message}</Text>
          <Button
            label={request.confirmLabel}
            variant={request.isDestructive ? 'danger' : 'primary'}
            onPress={() => closeRequest(true)}
          />
          <Button
            label={request.cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={() => closeRequest(false)}
          />
        </Sheet>
      )}
    </ConfirmContext>
  );
}
