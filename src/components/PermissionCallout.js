import { useTranslation } from 'react-i18next';

import { useDevice } from '../hooks/useAppContext';
import { Callout } from './Callout';
import { Text } from './Text';

/** Explains a denied permission, and opens the system's settings when pressed. */
export function PermissionCallout({ title, message }) {
  const { t } = useTranslation();
  const { system } = useDevice();
  return (
    <Callout tone="warning" title={title} message={message} onPress={system.openSettings}>
      <Text variant="smallStrong" color="accent">
        {t('common.openSettings')}
      </Text>
    </Callout>
  );
}
