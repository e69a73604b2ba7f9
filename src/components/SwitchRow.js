import { Switch } from 'react-native';

import { useTheme } from '../theme';
import { Row } from './Row';

export function SwitchRow({ icon, title, subtitle, value, onChange }) {
  const { colors } = useTheme();
  return (
    <Row
      icon={icon}
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch
          aria-label={title}
          accessibilityHint={subtitle}
          value={Boolean(value)}
          onValueChange={(newValue) => onChange(newValue)}
          hitSlop={12}
          trackColor={{ false: colors.muted, true: colors.accent }}
          ios_backgroundColor={colors.muted}
          thumbColor={colors.onHero}
        />
      }
    />
  );
}
