import {fireEvent, render, screen, userEvent} from '@testing-library/react-native';

import {IosDateTimePicker} from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => 'NativeDateTimePicker');

const props = {
  mode: 'date',
  title: 'Starts',
  value: '2027-08-01',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

beforeEach(async () => {
  jest.clearAllMocks();
  await render(<IosDateTimePicker {...props} />);
  await fireEvent(screen.getByLabelText('Starts'), 'valueChange', {}, new Date(2027, 7, 27, 0, 15));
});

it('confirms the selected date on Done', async () => {
  await userEvent.press(screen.getByRole('button', {name: 'Done'}));

  expect(props.onConfirm.mock.calls).toEqual([['2027-08-27']]);
});

it('cancels on Cancel', async () => {
  await userEvent.press(screen.getByRole('button', {name: 'Cancel'}));

  expect(props.onCancel).toHaveBeenCalledTimes(1);
});
