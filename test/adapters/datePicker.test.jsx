import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { datePicker } from '../../src/adapters/datePicker.jsx';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const DATE = new Date(2026, 5, 12);

if (Platform.OS === 'android') {
  test.each([
    ['onValueChange', DATE],
    ['onDismiss', null],
  ])('the dialog resolves after %s', async (callbackName, expected) => {
    DateTimePickerAndroid.open.mockImplementation((options) => options[callbackName]({}, DATE));

    expect(await datePicker.openDialog({ value: DATE })).toBe(expected);
  });
} else {
  test('the inline picker reports the chosen date', () => {
    const onChange = jest.fn();
    render(<datePicker.InlinePicker value={DATE} language="kn" onChange={onChange} />);

    fireEvent(screen.root, 'valueChange', {}, DATE);

    expect(onChange).toHaveBeenCalledWith(DATE);
  });
}
