import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { MomentPicker } from './MomentPicker';

test.each([
  ['time', '08:00', [8, 0], '21:05'],
  ['date', '2027-03-09', [0, 0], '2027-12-31'],
] as const)('the %s picker works on the wall clock', async (mode, value, clock, expected) => {
  const onChange = jest.fn();
  await render(<MomentPicker mode={mode} label="When" value={value} onChange={onChange} />);
  if (Platform.OS === 'android')
    await fireEvent.press(screen.getByRole('button', { name: /When/ }));
  const picker =
    Platform.OS === 'android'
      ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0]
      : screen.getByLabelText('When').props;

  expect([picker.mode, picker.value.getHours(), picker.value.getMinutes()]).toEqual([
    mode,
    ...clock,
  ]);
  picker.onValueChange({}, new Date(2027, 11, 31, 21, 5));
  expect(onChange).toHaveBeenCalledWith(expected);
});
