import '../i18n';

import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {act, fireEvent, render, screen} from '@testing-library/react-native';

import {AndroidDateTimePicker} from './AndroidDateTimePicker';
import {IosDateTimePicker} from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const CHOSEN_DATE = new Date(2027, 1, 14);
const props = {
  mode: 'date',
  title: 'Last day',
  value: new Date(2027, 1, 1),
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  beforeEach(() => render(<AndroidDateTimePicker {...props} />));

  test('the chosen date is confirmed', () => {
    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, CHOSEN_DATE);

    expect(props.onConfirm).toHaveBeenCalledWith(CHOSEN_DATE);
  });

  test('a dismissal cancels', () => {
    DateTimePickerAndroid.open.mock.lastCall[0].onDismiss();

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  test('a render does not reset the open dialog', () => {
    screen.rerender(<AndroidDateTimePicker {...props} value={new Date()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    render(<IosDateTimePicker {...props} />);
    act(() => DateTimePicker.mock.lastCall[0].onValueChange({}, CHOSEN_DATE));
  });

  test('Save confirms the chosen date', () => {
    fireEvent.press(screen.getByRole('button', {name: 'Save'}));

    expect(props.onConfirm.mock.calls).toEqual([[CHOSEN_DATE]]);
  });

  test('Cancel discards the chosen date', () => {
    fireEvent.press(screen.getByRole('button', {name: 'Cancel'}));

    expect(props.onCancel).toHaveBeenCalledTimes(1);
    expect(props.onConfirm).not.toHaveBeenCalled();
  });
});
