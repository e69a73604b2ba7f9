import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';

export function StepHeading({ title, children }) {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <Text variant="overline" color="muted">
        {t('signIn.signIn')}
      </Text>
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text variant="small" color="secondary">
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: 2 } });
