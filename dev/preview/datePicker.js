function DatePicker({ value, isDark, onChange }) {
  return (
    <input
      type="date"
      aria-label="Date"
      defaultValue={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{ font: '18px sans-serif', padding: 12, colorScheme: isDark ? 'dark' : 'light' }}
    />
  );
}

export const datePicker = { isDialog: false, DatePicker };
