import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, IconButton } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Overlay } from '../../components/Overlay';
import { Text } from '../../components/Text';
import { useDevice } from '../../hooks/useAppContext';
import { isSignatureTooLarge } from '../../lib/signatures';
import { createStylesHook, radius, space, useTheme } from '../../theme';

/** A native modal with nothing that scrolls, because a scroll view takes over a fast stroke. */
export function SignatureModal({ title, onConfirm, onClose }) {
  const { t } = useTranslation();
  const { SignaturePad } = useDevice().signature;
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padRef = useRef(null);
  const [errorKey, setErrorKey] = useState(null);

  function handleRead(dataUrl) {
    if (dataUrl === null) {
      setErrorKey('tasks.signature.empty');
    } else if (isSignatureTooLarge(dataUrl)) {
      setErrorKey('fieldErrors.signature_too_large');
    } else {
      onConfirm(dataUrl);
    }
  }

  return (
    <Overlay label={title} onClose={onClose}>
      <View
        accessibilityViewIsModal
        style={[styles.page, { paddingTop: insets.top + space.md, paddingBottom: insets.bottom + space.md }]}
      >
        <View style={styles.row}>
          <Text variant="subtitle" role="heading" numberOfLines={2} style={styles.flexible}>
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        <Text color="secondary">{t('tasks.signature.help')}</Text>
        <View style={styles.pad}>
          <SignaturePad
            ref={padRef}
            inkColor={colors.ink}
            paperColor={colors.sheetOfPaper}
            onBegin={() => setErrorKey(null)}
            onRead={handleRead}
          />
          <View style={styles.baseline} />
        </View>
        <View style={styles.footer}>
          {errorKey && <Callout tone="danger" message={t(errorKey)} />}
          <View style={styles.row}>
            <Button
              variant="secondary"
              label={t('common.clear')}
              onPress={() => padRef.current.clear()}
              style={styles.flexible}
            />
            <Button label={t('common.done')} onPress={() => padRef.current.read()} style={styles.flexible} />
          </View>
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = createStylesHook((colors) => ({
  page: { flex: 1, gap: space.md, paddingHorizontal: space.lg, backgroundColor: colors.background },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  flexible: { flex: 1 },
  pad: {
    height: 240,
    flexShrink: 1,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.inputBorder,
    backgroundColor: colors.sheetOfPaper,
    overflow: 'hidden',
  },
  baseline: {
    position: 'absolute',
    left: space.xxl,
    right: space.xxl,
    bottom: '25%',
    height: 1,
    backgroundColor: colors.parchmentLine,
    pointerEvents: 'none',
  },
  footer: { flexGrow: 1, justifyContent: 'flex-end', gap: space.sm },
}));
