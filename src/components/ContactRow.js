import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useDevice } from '../hooks/useAppContext';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { buildEmailUrl, buildPhoneUrl } from '../lib/phones';
import { Row } from './Row';
import { Text } from './Text';

const CONTACT_KINDS = {
  phone: { icon: 'call-outline', buildUrl: buildPhoneUrl },
  email: { icon: 'mail-outline', buildUrl: buildEmailUrl },
};

/**
 * A row that calls phone or, without one, writes to email. With title, such as a person's name, the number or address
 * moves to the second line, after subtitle. It goes inside a RowGroup.
 */
export function ContactRow({ phone, email, title, subtitle, icon }) {
  const { t } = useTranslation();
  const { system, haptics } = useDevice();
  const isNarrow = useIsNarrow();
  const [hasFailed, setHasFailed] = useState(false);
  const kind = phone ? 'phone' : 'email';
  const address = phone || email;
  const failureMessage = hasFailed ? t(`contact.${kind}.failure`, { address }) : null;
  useAnnouncement(failureMessage);

  async function openContact() {
    setHasFailed(false);
    try {
      await system.openUrl(CONTACT_KINDS[kind].buildUrl(address));
    } catch {
      haptics.signalFailure();
      setHasFailed(true);
    }
  }

  return (
    <Row
      icon={isNarrow ? undefined : (icon ?? CONTACT_KINDS[kind].icon)}
      title={title || address}
      subtitle={[subtitle, title && address].filter(Boolean).join(' · ')}
      label={[t(`contact.${kind}.label`, { address }), title, subtitle].filter(Boolean).join(', ')}
      trailing={
        <Text variant="smallStrong" color="accent">
          {t(`contact.${kind}.action`)}
        </Text>
      }
      onPress={openContact}
    >
      {hasFailed && (
        <Text variant="small" color="danger">
          {failureMessage}
        </Text>
      )}
    </Row>
  );
}
