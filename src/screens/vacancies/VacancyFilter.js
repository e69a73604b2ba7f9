import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { OptionSheet } from '../../components/Options';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getFilterValues } from '../../lib/vacancies';
import { createStylesHook, radius, space } from '../../theme';

/** property is 'rank' or 'vesselType'. A value of null matches any. */
export function VacancyFilter({ vacancies, property, value, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`vacancies.filters.${property}.title`);
  const anyText = t(`vacancies.filters.${property}.any`);
  const isActive = value !== null;

  return (
    <View style={[styles.filter, isActive && styles.active]}>
      <Touchable
        label={`${title}, ${value ?? anyText}`}
        onPress={() => setIsOpen(true)}
        style={[styles.chooser, !isActive && styles.inactiveChooser]}
      >
        <Text variant="smallStrong" color={isActive ? 'onPrimary' : 'text'} style={styles.label}>
          {value ?? anyText}
        </Text>
        {!isActive && <Icon name="chevron-down" size={16} />}
      </Touchable>
      {isActive && (
        <Touchable label={`${t('common.clear')}: ${title}`} onPress={() => onChange(null)} style={styles.clear}>
          <Icon name="close" size={16} color="onPrimary" />
        </Touchable>
      )}
      {isOpen && (
        <OptionSheet
          title={title}
          options={[
            { value: null, label: anyText },
            ...getFilterValues(vacancies, property).map((text) => ({ value: text, label: text })),
          ]}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  filter: {
    flexDirection: 'row',
    maxWidth: '100%',
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  active: { borderColor: colors.primary, backgroundColor: colors.primary },
  chooser: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 6, paddingLeft: space.md },
  inactiveChooser: { paddingRight: space.md },
  label: { flexShrink: 1, paddingVertical: space.sm },
  clear: { alignItems: 'center', justifyContent: 'center' },
}));
