import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {render, screen} from '@testing-library/react-native';

import {AndroidDateTimePicker} from './AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const props = {
  mode: 'time',
  title: 'Opens',
  value: '10:00',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

async function openDialog() {
  await render(<AndroidDateTimePicker {...props} />);
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

it('confirms the selected time', async () => {
  const dialog = await openDialog();

  dialog.onValueChange({}, new Date(2027, 7, 27, 9, 5));

  expect(props.onConfirm).toHaveBeenCalledWith('09:05');
});

it.each(['onDismiss', 'onError'])('cancels when the dialog calls %s', async callbackName => {
  const dialog = await openDialog();

  dialog[callbackName]();

  expect(props.onCancel).toHaveBeenCalledTimes(1);
});

it('does not reopen the dialog when a callback changes', async () => {
  await openDialog();

  await screen.rerender(<AndroidDateTimePicker {...props} onConfirm={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
