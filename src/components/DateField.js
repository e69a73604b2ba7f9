import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useDevice } from '../hooks/useAppContext';
import { useToday } from '../hooks/useCalendar';
import { useFormatters } from '../hooks/useFormatters';
import { useTheme } from '../theme';
import { Button, TextButton } from './Button';
import { PickerField } from './Field';
import { AreOverlaysVisibleContext } from './Overlay';
import { Sheet } from './Sheet';

function DateChooser({ title, initialDate, onConfirm, onCancel }) {
  const { t, i18n } = useTranslation();
  const { isDialog, DatePicker } = useDevice().datePicker;
  const [date, setDate] = useState(initialDate);
  const isVisible = useContext(AreOverlaysVisibleContext);
  const pickerProps = { value: date, language: i18n.language, isDark: useTheme().isDark, onCancel };

  if (isDialog) {
    return isVisible && <DatePicker {...pickerProps} onChange={onConfirm} />;
  }
  return (
    <Sheet title={title} onClose={onCancel}>
      <DatePicker {...pickerProps} onChange={setDate} />
      <Button label={t('common.done')} onPress={() => onConfirm(date)} />
    </Sheet>
  );
}

/** value is a YYYY-MM-DD string or null. Takes Field's props. With isClearable, a chosen date can be removed. */
export function DateField({ value, onChange, onFocus, isClearable, placeholder, ...fieldProps }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  function openChooser() {
    Keyboard.dismiss();
    onFocus?.();
    setIsOpen(true);
  }

  function confirmDate(date) {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        text={value && formatDate(value)}
        placeholder={placeholder ?? t('common.chooseDate')}
        trailingIcon="calendar-outline"
        onPress={openChooser}
        action={
          isClearable &&
          Boolean(value) &&
          !fieldProps.isReadOnly && (
            <TextButton
              label={t('common.clear')}
              accessibleLabel={`${t('common.clear')}: ${fieldProps.label}`}
              onPress={() => onChange(null)}
            />
          )
        }
      />
      {isOpen && (
        <DateChooser
          title={fieldProps.label}
          initialDate={value || today}
          onConfirm={confirmDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
