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
import { HelpRow } from '../help/HelpRow';

const SHORTCUTS = [
  { screen: 'Joining', flag: 'joining', icon: 'airplane-outline' },
  { screen: 'Health', flag: 'health', icon: 'pulse-outline' },
  { screen: 'Payslips', flag: 'payslip', icon: 'receipt-outline' },
  { screen: 'Finance', flag: 'finance', icon: 'wallet-outline' },
  { screen: 'Vacancies', flag: 'vacancies', icon: 'briefcase-outline' },
];

function ShortcutTile({ icon, title, label, onPress }) {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={styles.shortcut}>
      <View style={styles.tile}>
        <Icon name={icon} size={22} />
      </View>
      <Text variant="captionStrong" numberOfLines={1} adjustsFontSizeToFit>
        {title}
      </Text>
    </Touchable>
  );
}

/** The permitted areas that are not tabs, and Help. On a narrow screen, where five labels do not fit, they are rows. */
export function Shortcuts() {
  const { t } = useTranslation();
  const styles = useStyles();
  const openScreen = useOpenScreen();
  const isNarrow = useIsNarrow();
  const { featureFlags } = useUser();
  const tabNames = getTabNames(featureFlags);
  const Shortcut = isNarrow ? Row : ShortcutTile;
  const shortcuts = SHORTCUTS.filter(
    ({ screen, flag }) => featureFlags.includes(flag) && !tabNames.includes(screen),
  ).map(({ screen, flag, icon }) => (
    <Shortcut
      key={screen}
      icon={icon}
      title={t(`home.shortcuts.${flag}`)}
      label={t(`home.shortcuts.${flag}`)}
      onPress={() => openScreen(screen)}
    />
  ));

  return (
    <>
      {!isNarrow && shortcuts.length > 0 && <View style={styles.grid}>{shortcuts}</View>}
      <RowGroup>
        {isNarrow && shortcuts}
        <HelpRow />
      </RowGroup>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', marginVertical: space.xs, marginHorizontal: -space.xs },
  shortcut: { flex: 1, alignItems: 'center', gap: space.xs },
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
