import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useDevice } from '../hooks/useAppContext';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { buildEmailUrl, buildPhoneUrl } from '../lib/phones';
import { Icon } from './Icon';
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
export function ContactRow({ phone, email, title, subtitle }) {
  const { t } = useTranslation();
  const { system, haptics } = useDevice();
  const isNarrow = useIsNarrow();
  const [hasFailed, setHasFailed] = useState(false);
  const kind = phone ? 'phone' : 'email';
  const { icon, buildUrl } = CONTACT_KINDS[kind];
  const address = phone || email;
  const failureMessage = hasFailed ? t(`contact.${kind}.failure`, { address }) : null;
  useAnnouncement(failureMessage);

  async function openContact() {
    setHasFailed(false);
    try {
      await system.openUrl(buildUrl(address));
    } catch {
      haptics.signalFailure();
      setHasFailed(true);
    }
  }

  return (
    <ContactDetailRow
      icon={icon}
      title={title || address}
      subtitle={[subtitle, title && address].filter(Boolean).join(' · ')}
      label={[t(`contact.${kind}.label`, { address }), title, subtitle].filter(Boolean).join(', ')}
      trailing={
        isNarrow ? (
          <Icon name={icon} size={22} color="accent" />
        ) : (
          <Text variant="smallStrong" color="accent">
            {t(`contact.${kind}.action`)}
          </Text>
        )
      }
      onPress={openContact}
    >
      {hasFailed && (
        <Text variant="small" color="danger">
          {failureMessage}
        </Text>
      )}
    </ContactDetailRow>
  );
}

/** A Row that omits its icon on a narrow screen, where a phone number or e-mail address needs the full width. */
export function ContactDetailRow({ icon, ...rowProps }) {
  return <Row icon={useIsNarrow() ? undefined : icon} {...rowProps} />;
}
