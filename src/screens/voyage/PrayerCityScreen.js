import { useTranslation } from 'react-i18next';

import { Callout } from '../../components/Callout';
import { RowGroup } from '../../components/Card';
import { PermissionCallout } from '../../components/PermissionCallout';
import { Row } from '../../components/Row';
import { useAction } from '../../hooks/useAction';
import { useSavePrayerLocation } from '../../hooks/usePrayerSettings';
import { CityPicker } from './CityPicker';

/** params.failure is 'denied' or 'unavailable' when the picker opens because the phone gave no position. */
export function PrayerCityScreen({ navigation, route }) {
  const { t } = useTranslation();
  const failure = route.params?.failure;
  const saveLocation = useSavePrayerLocation();
  const selection = useAction(async ({ name, timeZone, latitude, longitude }) => {
    await saveLocation({ source: 'city', name, timeZone, latitude, longitude });
    navigation.goBack();
  });
  const Explanation = failure === 'denied' ? PermissionCallout : Callout;

  const introduction = failure && (
    <>
      <Explanation title={t(`voyage.location.${failure}Title`)} message={t(`voyage.location.${failure}Message`)} />
      <RowGroup>
        <Row
          icon="create-outline"
          title={t('voyage.location.typePosition')}
          subtitle={t('voyage.location.typePositionHint')}
          onPress={() => navigation.replace('PrayerPosition')}
        />
      </RowGroup>
    </>
  );

  return <CityPicker introduction={introduction} error={selection.error} onSelect={selection.run} />;
}
