import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOutbox } from '../hooks/useOutbox';
import { space } from '../theme';
import { TextButton } from './Button';

/** For the WriteStatus of a refused outbox item that leaves nothing to correct. */
export function DismissWriteButton({ item }) {
  const { t } = useTranslation();
  const outbox = useOutbox();
  return (
    <View style={styles.action}>
      <TextButton label={t('outbox.dismiss')} onPress={() => outbox.discard(item.id)} />
    </View>
  );
}

const styles = StyleSheet.create({
  action: { alignItems: 'flex-start', marginBottom: -space.md },
});
