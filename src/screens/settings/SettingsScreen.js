import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Callout } from '../../components/Callout';
import { RowGroup } from '../../components/Card';
import { OptionSheet } from '../../components/Options';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useDevice } from '../../hooks/useAppContext';
import { useDamagedItemNames, useOutboxItems } from '../../hooks/useOutbox';
import { useSettings } from '../../hooks/useSettings';
import { useUser } from '../../hooks/useUser';
import { LANGUAGES } from '../../i18n';
import { HelpRow } from '../help/HelpRow';
import { NotificationSettings } from './NotificationSettings';
import { SignOutButton } from './SignOutButton';

const APPEARANCE_ICONS = { system: 'phone-portrait-outline', light: 'sunny-outline', dark: 'moon-outline' };

function ChoiceRow({ icon, title, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const subtitle = options.find((option) => option.value === value)?.label;
  return (
    <>
      <Row icon={icon} title={title} subtitle={subtitle} onPress={() => setIsOpen(true)} />
      {isOpen && <OptionSheet {...{ title, options, value, onChange }} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { system } = useDevice();
  const { email } = useUser();
  const [settings, updateSettings] = useSettings();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const unsentCount = useOutboxItems().length + useDamagedItemNames().length;

  function saveSettings(changes) {
    setHasSaveFailed(false);
    updateSettings(changes).catch(() => setHasSaveFailed(true));
  }

  return (
    <Screen>
      {hasSaveFailed && <Callout tone="danger" message={t('settings.saveFailed')} />}
      <Section label={t('settings.display')}>
        <RowGroup>
          <ChoiceRow
            icon="language-outline"
            title={t('settings.language')}
            options={[
              { value: 'system', label: t('settings.choices.system') },
              ...Object.entries(LANGUAGES).map(([value, { name }]) => ({ value, label: name })),
            ]}
            value={settings.language}
            onChange={(language) => saveSettings({ language })}
          />
          <ChoiceRow
            icon="contrast-outline"
            title={t('settings.appearance')}
            options={Object.entries(APPEARANCE_ICONS).map(([value, icon]) => ({
              value,
              icon,
              label: t(`settings.choices.${value}`),
            }))}
            value={settings.appearance}
            onChange={(appearance) => saveSettings({ appearance })}
          />
        </RowGroup>
      </Section>
      <NotificationSettings settings={settings} onChange={saveSettings} />
      <Section label={t('settings.support')}>
        <RowGroup>
          <Row
            icon="cloud-upload-outline"
            title={t('outbox.title')}
            subtitle={unsentCount > 0 ? t('settings.unsentCount', { count: unsentCount }) : t('outbox.empty')}
            onPress={() => navigation.navigate('Outbox')}
          />
          <HelpRow />
          <Row
            icon="ribbon-outline"
            title={t('licences.title')}
            subtitle={t('licences.summary')}
            onPress={() => navigation.navigate('Licences')}
          />
        </RowGroup>
      </Section>
      <Section label={t('profile.overline')}>
        <RowGroup>
          <Row icon="person-outline" title={email} subtitle={t('settings.signedIn')} />
        </RowGroup>
        <SignOutButton />
      </Section>
      <Text variant="caption" color="muted" style={styles.version}>
        {t('settings.version', { version: system.getAppVersion() })}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { textAlign: 'center' },
});
