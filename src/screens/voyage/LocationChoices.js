import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { RowGroup } from '../../components/Card';
import { Row } from '../../components/Row';
import { useTheme } from '../../theme';

/** The three sources of a prayer location. locator is the result of useLocator. onChoose precedes each action. */
export function LocationChoices({ locator, onChoose }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();

  function runChoice(action) {
    onChoose?.();
    action();
  }

  return (
    <RowGroup>
      <Row
        icon="locate-outline"
        title={t('voyage.location.useDevice')}
        subtitle={locator.isLocating && t('voyage.location.locating')}
        trailing={locator.isLocating ? <ActivityIndicator color={colors.muted} aria-hidden /> : undefined}
        onPress={() => runChoice(locator.locate)}
      />
      <Row
        icon="business-outline"
        title={t('voyage.cities.title')}
        onPress={() => runChoice(() => navigation.navigate('PrayerCity'))}
      />
      <Row
        icon="create-outline"
        title={t('voyage.location.typePosition')}
        subtitle={t('voyage.location.typePositionHint')}
        onPress={() => runChoice(() => navigation.navigate('PrayerPosition'))}
      />
    </RowGroup>
  );
}
