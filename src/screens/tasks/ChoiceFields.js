import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TextButton } from '../../components/Button';
import { Field, useControlStyle } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { OptionList, SelectField } from '../../components/Options';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStylesHook, radius, space } from '../../theme';

const MAX_INLINE_OPTION_COUNT = 4;

/** Returns the button that removes an optional answer, or null. */
function useClearAction({ label, value, onChange, isRequired, isReadOnly }) {
  const { t } = useTranslation();
  return value === null || isRequired || isReadOnly ? null : (
    <TextButton
      label={t('common.clear')}
      accessibleLabel={`${t('common.clear')}: ${label}`}
      onPress={() => onChange(null)}
    />
  );
}

/** value is true, false or null. */
export function YesNoField(props) {
  const { value, onChange, isReadOnly, ...fieldProps } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const controlStyle = useControlStyle(props);

  return (
    <Field {...fieldProps} action={useClearAction(props)}>
      <View role="radiogroup" aria-label={props.label} style={styles.row}>
        {[true, false].map((answer) => {
          const isSelected = answer === value;
          const text = t(answer ? 'tasks.yes' : 'tasks.no');
          const unselectedColor = isReadOnly ? 'muted' : 'text';
          return (
            <Touchable
              key={text}
              role="radio"
              label={`${props.label}: ${text}`}
              aria-checked={isSelected}
              isDisabled={isReadOnly}
              onPress={() => onChange(answer)}
              style={[controlStyle, styles.answer, isSelected && styles.selected]}
            >
              {isSelected && <Icon name="checkmark" size={18} color="onPrimary" />}
              <Text variant="bodyStrong" color={isSelected ? 'onPrimary' : unselectedColor}>
                {text}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

/** A few options are shown at once; more, or a locked answer, take one line. options is a list of strings. */
export function ChoiceField({ options: labels, ...props }) {
  const { value, onChange, isReadOnly, ...fieldProps } = props;
  const styles = useStyles();
  const action = useClearAction(props);
  const options = labels.map((label) => ({ value: label, label }));

  if (isReadOnly || options.length > MAX_INLINE_OPTION_COUNT) {
    return <SelectField {...props} options={options} action={action} />;
  }
  return (
    <Field {...fieldProps} action={action}>
      <View role="radiogroup" aria-label={props.label} style={Boolean(props.error) && styles.invalidList}>
        <OptionList options={options} value={value} onChange={onChange} />
      </View>
    </Field>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', gap: space.sm },
  answer: { flex: 1, justifyContent: 'center' },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  invalidList: { borderWidth: 2, borderColor: colors.danger, borderRadius: radius.card + 2 },
}));
