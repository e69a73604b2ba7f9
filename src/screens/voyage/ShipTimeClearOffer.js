import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { useShipTime } from '../../hooks/useShipTime';
import { formatUtcOffset } from '../../lib/worldTime';
import { space } from '../../theme';
import { SaveFailure } from './SaveFailure';

/** Renders nothing unless an assignment was completed after ship's time was set. */
export function ShipTimeClearOffer() {
  const { t } = useTranslation();
  const { offsetMinutes, isClearingOffered, error, setOffset, clearOffset } = useShipTime();
  if (!isClearingOffered) {
    return null;
  }

  return (
    <Callout
      icon="boat-outline"
      title={t('voyage.ship.offerTitle')}
      message={t('voyage.ship.offerMessage', { offset: formatUtcOffset(offsetMinutes) })}
    >
      <View style={styles.actions}>
        <TextButton label={t('voyage.ship.clear')} onPress={clearOffset} />
        <TextButton label={t('voyage.ship.keep')} color="secondary" onPress={() => setOffset(offsetMinutes)} />
      </View>
      <SaveFailure error={error} />
    </Callout>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xxl, marginBottom: -space.sm },
});
