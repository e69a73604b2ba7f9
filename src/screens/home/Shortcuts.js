import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useUser } from '../../hooks/useUser';
import { getTabNames } from '../../lib/routes';
import { createStylesHook, radius, space } from '../../theme';

const SHORTCUTS = [
  { screen: 'Joining', flag: 'joining', icon: 'airplane-outline' },
  { screen: 'Health', flag: 'health', icon: 'pulse-outline' },
  { screen: 'Payslips', flag: 'payslip', icon: 'receipt-outline' },
  { screen: 'Finance', flag: 'finance', icon: 'wallet-outline' },
  { screen: 'Vacancies', flag: 'vacancies', icon: 'briefcase-outline' },
];

/** The permitted areas that are not tabs, and Help. */
export function Shortcuts() {
  const { t } = useTranslation();
  const styles = useStyles();
  const openScreen = useOpenScreen();
  const { featureFlags } = useUser();
  const tabNames = getTabNames(featureFlags);
  const shortcuts = SHORTCUTS.filter(({ screen, flag }) => featureFlags.includes(flag) && !tabNames.includes(screen));
  const columnCount = Math.min(shortcuts.length, useIsNarrow() ? 3 : SHORTCUTS.length);

  return (
    <>
      {shortcuts.length > 0 && (
        <View style={styles.grid}>
          {shortcuts.map(({ screen, flag, icon }) => (
            <Touchable
              key={screen}
              label={t(`home.shortcuts.${flag}`)}
              onPress={() => openScreen(screen)}
              style={[styles.shortcut, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}
            >
              <View style={styles.tile}>
                <Icon name={icon} size={22} />
              </View>
              <Text variant="captionStrong" numberOfLines={1} adjustsFontSizeToFit>
                {t(`home.shortcuts.${flag}`)}
              </Text>
            </Touchable>
          ))}
        </View>
      )}
      <RowGroup>
        <Row
          icon="help-buoy-outline"
          title={t('home.help')}
          subtitle={t('home.helpDetail')}
          onPress={() => openScreen('Help')}
        />
      </RowGroup>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.md,
    marginVertical: space.xs,
    marginHorizontal: -space.xs,
  },
  shortcut: { alignItems: 'center', gap: space.xs },
  tile: {
    alignSelf: 'stretch',
    height: 52,
    marginHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
