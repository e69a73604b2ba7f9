import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/Card';
import { OptionList } from '../../components/Options';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { usePrayerSettings } from '../../hooks/usePrayerSettings';
import { useSavePreference } from '../../hooks/useSavePreference';
import { ASR_CONVENTIONS, PRAYER_METHODS } from '../../lib/prayerTimes';
import { PrayerAlertRow } from './PrayerAlertRow';
import { SaveFailure } from './SaveFailure';

export function PrayerSettingsScreen() {
  const { t } = useTranslation();
  const { method, asrConvention } = usePrayerSettings();
  const { run: savePreference, error } = useSavePreference();
  const buildOptions = (values, group) =>
    values.map((value) => ({
      value,
      label: t(`voyage.${group}.${value}.name`),
      description: t(`voyage.${group}.${value}.description`),
    }));

  return (
    <Screen hasBanner={false} footer={error && <SaveFailure error={error} />}>
      <RowGroup>
        <PrayerAlertRow />
      </RowGroup>
      <Section label={t('voyage.prayer.method')}>
        <OptionList
          options={buildOptions(PRAYER_METHODS, 'methods')}
          value={method}
          onChange={(value) => savePreference('prayerMethod', value)}
        />
      </Section>
      <Section label={t('voyage.prayer.asr')}>
        <OptionList
          options={buildOptions(ASR_CONVENTIONS, 'asrConventions')}
          value={asrConvention}
          onChange={(value) => savePreference('asrConvention', value)}
        />
      </Section>
    </Screen>
  );
}
