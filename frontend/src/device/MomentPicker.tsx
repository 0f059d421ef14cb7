import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { uses24HourClock } from 'react-native-localize';
import { Button } from '../components/Button';
import { useTheme } from '../theme';
import { formatTime, momentOfTime } from './locale';
import type { MomentPickerProps } from './MomentPicker.types';

export function MomentPicker({ mode, label, value, onChange }: MomentPickerProps): ReactNode {
  const { dark, colors } = useTheme();
  const isTime = mode === 'time';
  const picker = {
    mode,
    value: isTime ? momentOfTime(value) : parseISO(value),
    onValueChange: (_: unknown, chosen: Date) =>
      onChange(format(chosen, isTime ? 'HH:mm' : 'yyyy-MM-dd')),
  };
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        accessibilityLabel={label}
        accentColor={colors.brand}
        themeVariant={dark ? 'dark' : 'light'}
      />
    );
  }
  const shown = isTime ? formatTime(picker.value) : format(picker.value, 'EEE d MMM yyyy');
  return (
    <Button
      compact
      variant="outline"
      label={shown}
      aria-label={`${label}, ${shown}`}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: uses24HourClock() })}
    />
  );
}
