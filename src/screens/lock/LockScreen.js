import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { RadarRings } from '../../components/HeroCard';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useAppLock } from '../../hooks/useAppLock';
import { createStylesHook, radius, space } from '../../theme';
import { SignOutButton } from '../settings/SignOutButton';

/** The keyboard and Android's back button would otherwise act on the hidden screen. */
function useInputIsolation() {
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

export function LockScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isCovered, unlock } = useAppLock();
  const [hasFailed, setHasFailed] = useState(false);
  const hasPromptedRef = useRef(false);
  useInputIsolation();

  const { run: showPrompt, isPending } = useAction(async () => {
    setHasFailed(false);
    const outcome = await unlock({ promptMessage: t('lock.promptMessage'), cancelLabel: t('common.cancel') });
    setHasFailed(outcome === 'failed');
    return outcome === 'success';
  });

  // The prompt itself takes the app out of the foreground, so prompting on each return would never end.
  useEffect(() => {
    if (!isCovered && !hasPromptedRef.current) {
      hasPromptedRef.current = true;
      showPrompt();
    }
  });

  return (
    <View style={[StyleSheet.absoluteFill, styles.screen, { paddingTop: insets.top }]}>
      <StatusBar style="light" />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.hero}>
          <RadarRings ringCount={9} />
          <BrandMark />
          <View style={styles.emblem}>
            <IconTile icon="lock-closed" size={88} color="onHero" backgroundColor="heroLine" />
          </View>
        </View>
        <View style={[styles.panel, { paddingBottom: insets.bottom + space.xxl }]}>
          <View style={styles.heading}>
            <Text variant="title" role="heading">
              {t('lock.title')}
            </Text>
            <Text color="secondary">{t('lock.message')}</Text>
          </View>
          {hasFailed && <Callout tone="danger" message={t('lock.failed')} />}
          <Button label={t('lock.unlock')} icon="lock-open-outline" isPending={isPending} onPress={showPrompt} />
          <SignOutButton />
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { backgroundColor: colors.hero },
  content: { flexGrow: 1 },
  hero: { flexGrow: 1, padding: space.xxl, paddingTop: space.lg },
  emblem: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingTop: space.xxl },
  panel: {
    gap: space.md,
    padding: space.xxl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  heading: { gap: space.xs, marginBottom: space.sm },
}));
