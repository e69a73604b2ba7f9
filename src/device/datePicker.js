import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { Platform } from 'react-native';

// Android's dialog has this range built in. The wheels of iOS would reach years that YYYY-MM-DD cannot hold.
const DATE_RANGE = Platform.select({
  ios: { minimumDate: new Date('1900-01-01T00:00:00Z'), maximumDate: new Date('2100-12-31T23:59:59Z') },
});

// The picker runs in UTC, so that neither the phone's zone nor a change of it can move the date.
function DatePicker({ value, language, isDark, onChange, onCancel }) {
  // On Android a new handler opens the dialog again, which resets the wheels, so the handlers keep their identity.
  const handlersRef = useRef(null);
  useLayoutEffect(() => {
    handlersRef.current = { onChange, onCancel };
  });
  const handleValueChange = useCallback(
    (_event, instant) => handlersRef.current.onChange(instant.toISOString().slice(0, 10)),
    [],
  );
  const handleDismiss = useCallback(() => handlersRef.current.onCancel(), []);

  return (
    <DateTimePicker
      {...DATE_RANGE}
      mode="date"
      // Wheels reach a year far in the past in one gesture.
      display="spinner"
      timeZoneName="UTC"
      value={new Date(`${value}T12:00:00Z`)}
      locale={language}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
      // Without this, a dialog that failed to open would leave the field unable to open another.
      onError={handleDismiss}
    />
  );
}

/** A dialog calls onChange once, when confirmed. An inline picker calls it on each change. */
export const datePicker = { isDialog: Platform.OS === 'android', DatePicker };
