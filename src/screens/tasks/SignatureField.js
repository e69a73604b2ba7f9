import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { TextButton } from '../../components/Button';
import { Field, useControlStyle } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsOnline } from '../../hooks/useConnection';
import { useSignatureImage } from '../../hooks/useForms';
import { createStylesHook, space } from '../../theme';
import { SignatureModal } from './SignatureModal';

/** value is a PNG data URL, the marker of an image on the server, or null. */
export function SignatureField({ formId, fieldKey, value, onChange, isReadOnly, ...fieldProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const [isSigning, setIsSigning] = useState(false);
  const imageUrl = useSignatureImage({ formId, fieldKey, answer: value });
  const boxStyle = [useControlStyle({ ...fieldProps, isReadOnly }), styles.box];
  const { label, isRequired } = fieldProps;
  const emptyText = t(isReadOnly ? 'tasks.signature.unsigned' : 'tasks.signature.tapToSign');

  function openModal() {
    Keyboard.dismiss();
    setIsSigning(true);
  }

  function confirmSignature(dataUrl) {
    setIsSigning(false);
    onChange(dataUrl);
  }

  const renderAction = (text, onPress) => (
    <TextButton label={text} accessibleLabel={`${text}: ${label}`} onPress={onPress} />
  );
  const actions = Boolean(value) && !isReadOnly && (
    <View style={styles.actions}>
      {!isRequired && renderAction(t('common.clear'), () => onChange(null))}
      {renderAction(t('tasks.signature.signAgain'), openModal)}
    </View>
  );

  return (
    <Field {...fieldProps} action={actions}>
      {value ? (
        <View
          accessible
          role="img"
          aria-label={`${label}, ${t('tasks.signature.signed')}`}
          style={[boxStyle, Boolean(imageUrl) && styles.paper]}
        >
          {imageUrl ? (
            <Image
              source={{ uri: imageUrl }}
              accessibilityLabel={label}
              cachePolicy="none"
              contentFit="scale-down"
              style={styles.image}
            />
          ) : (
            <>
              <Icon name="checkmark-circle" size={24} color="success" />
              <Text variant="bodyStrong">{t('tasks.signature.signed')}</Text>
              {!isOnline && (
                <Text variant="small" color="secondary" style={styles.centered}>
                  {t('tasks.signature.offlineHelp')}
                </Text>
              )}
            </>
          )}
        </View>
      ) : (
        <Touchable label={`${label}, ${emptyText}`} isDisabled={isReadOnly} onPress={openModal} style={boxStyle}>
          <Icon name="pencil-outline" size={24} color={isReadOnly ? 'muted' : 'accent'} />
          <Text variant="bodyStrong" color={isReadOnly ? 'muted' : 'accent'} style={styles.centered}>
            {emptyText}
          </Text>
        </Touchable>
      )}
      {isSigning && <SignatureModal title={label} onConfirm={confirmSignature} onClose={() => setIsSigning(false)} />}
    </Field>
  );
}

const useStyles = createStylesHook((colors) => ({
  box: { minHeight: 104, flexDirection: 'column', justifyContent: 'center', gap: 2, paddingVertical: space.sm },
  paper: { backgroundColor: colors.sheetOfPaper },
  image: { alignSelf: 'stretch', height: 86 },
  centered: { textAlign: 'center' },
  actions: { flexDirection: 'row', gap: space.lg },
}));
