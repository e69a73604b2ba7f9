// The library's JavaScript runs as it is. The native parts are replaced by the shapes of its Java and Objective-C.
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { datePicker } from './datePicker';

const mockDialog = { open: jest.fn(), dismiss: async () => true };
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({
  __esModule: true,
  default: { open: (options) => mockDialog.open(options), dismiss: () => mockDialog.dismiss() },
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/DateTimePickerNativeComponent', () => 'RNDateTimePicker');

const { DatePicker } = datePicker;
const isAndroid = Platform.OS === 'android';

beforeEach(() => mockDialog.open.mockReset());

/** Renders the picker. confirm sends a timestamp back as the native side does. */
function openPicker(props) {
  let resolveDialog;
  mockDialog.open.mockReturnValue(new Promise((resolve) => (resolveDialog = resolve)));
  render(<DatePicker {...props} />);
  if (isAndroid) {
    const [{ value, timeZoneName }] = mockDialog.open.mock.lastCall;
    const confirm = (timestamp) => act(async () => resolveDialog({ action: 'dateSetAction', timestamp }));
    return { timestamp: value, timeZoneName, confirm };
  }
  const { date, timeZoneName } = screen.root.props;
  const confirm = (timestamp) => fireEvent(screen.root, 'change', { nativeEvent: { timestamp } });
  return { timestamp: date, timeZoneName, confirm };
}

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'a date saved twice on a phone in %s stays the same',
  async (phoneZone) => {
    let value = '2024-02-29';
    for (let saveCount = 0; saveCount < 2; saveCount += 1) {
      const onChange = jest.fn();
      const { timestamp, timeZoneName, confirm } = openPicker({ value, onChange });
      const shownDate = new Date(timestamp).toLocaleDateString('sv', { timeZone: timeZoneName ?? phoneZone });
      await confirm(timestamp);
      value = onChange.mock.lastCall[0];
      expect([shownDate, value]).toEqual(['2024-02-29', '2024-02-29']);
    }
  },
);

if (isAndroid) {
  test('a render with new handlers does not reset the open dialog, and the new handler gets the date', async () => {
    const onChange = jest.fn();
    const { confirm } = openPicker({ value: '2024-02-29', onChange() {}, onCancel() {} });

    screen.rerender(<DatePicker value="2024-02-29" onChange={onChange} onCancel={() => {}} />);
    await confirm(Date.UTC(1994, 4, 4, 12));

    expect(mockDialog.open).toHaveBeenCalledTimes(1);
    expect(onChange).toHaveBeenCalledWith('1994-05-04');
  });

  test.each([
    ['dismissed', async () => ({ action: 'dismissedAction' })],
    ['opened without an activity', () => Promise.reject(new Error('E_NO_ACTIVITY'))],
  ])('a dialog %s cancels', async (_description, openDialog) => {
    const onCancel = jest.fn();
    mockDialog.open.mockImplementation(openDialog);

    render(<DatePicker value="2024-02-29" onCancel={onCancel} />);

    await waitFor(() => expect(onCancel).toHaveBeenCalledTimes(1));
  });
}
