import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../components/SegmentedControl';
import { usePreference } from '../../hooks/useFileStore';
import { PrayerTimesTab } from './PrayerTimesTab';
import { WorldTimeTab } from './WorldTimeTab';

const TABS = { worldTime: WorldTimeTab, prayerTimes: PrayerTimesTab };

/** params.tab is 'worldTime' or 'prayerTimes'. Without it, the screen opens on the tab used last. */
export function VoyageScreen({ navigation, route }) {
  const { t } = useTranslation();
  const [lastTab, setLastTab] = usePreference('voyageTab', 'worldTime');
  const tab = route.params?.tab ?? lastTab;
  const Tab = TABS[tab];

  function selectTab(selectedTab) {
    navigation.setParams({ tab: selectedTab });
    // The tab changes even if the storage is full.
    setLastTab(selectedTab).catch(() => {});
  }

  return (
    <Tab
      heading={{ overline: t('voyage.overline'), title: t('voyage.title') }}
      tabControl={
        <SegmentedControl
          options={Object.keys(TABS).map((value) => ({ value, label: t(`voyage.tabs.${value}`) }))}
          value={tab}
          onChange={selectTab}
        />
      }
    />
  );
}
