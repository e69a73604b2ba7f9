import { useTranslation } from 'react-i18next';

import { Callout } from '../../components/Callout';
import { RowGroup } from '../../components/Card';
import { PermissionCallout } from '../../components/PermissionCallout';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useFlag } from '../../hooks/useUser';
import { PrayerAlertRow } from '../voyage/PrayerAlertRow';

const TOGGLE_ICONS = {
  notifiesNotices: 'megaphone-outline',
  notifiesStatusChanges: 'checkmark-done-outline',
  notifiesExpiry: 'alarm-outline',
};

export function NotificationSettings({ settings, onChange }) {
  const { t } = useTranslation();
  const { status, request } = useNotificationPermission();
  const hasVoyage = useFlag('voyage');
  const isAnyEnabled = Object.keys(TOGGLE_ICONS).some((key) => settings[key]);

  function setToggle(key, isEnabled) {
    onChange({ [key]: isEnabled });
    if (isEnabled && status === 'undetermined') {
      request();
    }
  }

  return (
    <Section label={t('settings.notifications')}>
      {isAnyEnabled && status === 'denied' && (
        <PermissionCallout title={t('settings.deniedTitle')} message={t('settings.deniedMessage')} />
      )}
      {isAnyEnabled && status === 'undetermined' && (
        <Callout
          icon="notifications-outline"
          title={t('settings.allowTitle')}
          message={t('settings.allowMessage')}
          onPress={request}
        />
      )}
      <RowGroup>
        {Object.entries(TOGGLE_ICONS).map(([key, icon]) => (
          <SwitchRow
            key={key}
            icon={icon}
            title={t(`settings.${key}.title`)}
            subtitle={t(`settings.${key}.subtitle`)}
            value={settings[key]}
            onChange={(isEnabled) => setToggle(key, isEnabled)}
          />
        ))}
        {hasVoyage && <PrayerAlertRow />}
      </RowGroup>
    </Section>
  );
}
