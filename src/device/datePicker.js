import DateTimePicker from '@react-native-community/datetimepicker';
import { useMemo } from 'react';
import { Platform } from 'react-native';

// The picker runs in UTC, so that neither the phone's zone nor a change of it can move the date.
function DatePicker({ value, language, isDark, onChange, onCancel }) {
  const instant = useMemo(() => new Date(`${value}T12:00:00Z`), [value]);

  return (
    <DateTimePicker
      mode="date"
      // Wheels reach a year far in the past in one gesture.
      display="spinner"
      timeZoneName="UTC"
      value={instant}
      locale={language}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(_event, selectedInstant) => onChange(selectedInstant.toISOString().slice(0, 10))}
      onDismiss={onCancel}
    />
  );
}

/** A dialog calls onChange once, when confirmed. An inline picker calls it on each change. */
export const datePicker = { isDialog: Platform.OS === 'android', DatePicker };
