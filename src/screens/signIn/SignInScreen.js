import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandMark } from '../../components/BrandMark';
import { TextButton } from '../../components/Button';
import { RadarRings } from '../../components/HeroCard';
import { Text } from '../../components/Text';
import { useSettings } from '../../hooks/useSettings';
import { LANGUAGES } from '../../i18n';
import { createStylesHook, radius, space } from '../../theme';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

// Keeps the step's button, which is below its input, above the keyboard.
const KEYBOARD_OFFSET = 150;

function LanguageSwitch() {
  const { i18n } = useTranslation();
  const [, updateSettings] = useSettings();
  const language = Object.keys(LANGUAGES).find((code) => code !== i18n.language);
  return <TextButton label={LANGUAGES[language].name} color="onHero" onPress={() => updateSettings({ language })} />;
}

export function SignInScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [email, setEmail] = useState('');
  const [step, setStep] = useState('email');

  useEffect(() => {
    if (step === 'code') {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setStep('email');
        return true;
      });
      return () => subscription.remove();
    }
  }, [step]);

  function showCodeStep(enteredEmail) {
    setEmail(enteredEmail);
    setStep('code');
  }

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <View style={[styles.statusBar, { height: insets.top }]} />
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.hero}>
          <RadarRings ringCount={9} />
          <View style={styles.brand}>
            <BrandMark />
            <LanguageSwitch />
          </View>
          <Text variant="display" color="onHero">
            {t('signIn.headline')}
          </Text>
          <Text color="onHeroMuted" style={styles.tagline}>
            {t('signIn.tagline')}
          </Text>
        </View>
        <View style={[styles.form, { paddingBottom: insets.bottom + space.xxl }]}>
          {step === 'email' ? (
            <EmailStep initialEmail={email} onContinue={showCodeStep} />
          ) : (
            <CodeStep email={email} onChangeEmail={() => setStep('email')} />
          )}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  statusBar: { backgroundColor: colors.hero },
  content: { flexGrow: 1 },
  hero: { gap: space.sm, padding: space.xxl, paddingTop: space.md, paddingBottom: 50, backgroundColor: colors.hero },
  brand: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', marginBottom: 68 },
  tagline: { maxWidth: 290 },
  form: {
    flexGrow: 1,
    gap: space.lg,
    marginTop: -radius.sheet,
    padding: space.xxl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
}));
