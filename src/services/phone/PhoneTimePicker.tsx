import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { wallClockAt } from '../../../libs/domain/localDate';
import type { TimePickerProps } from '../../../libs/ports/reminders';

export function PhoneTimePicker({
  label,
  value,
  onChange,
  scheme,
  locale,
  buttons,
  renderButton,
}: TimePickerProps) {
  // In UTC every time of day exists, and Hermes and the picker agree on the zone after travel.
  const picker = {
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date(`2000-01-01T${value}:00Z`),
    onValueChange: (_event: unknown, picked: Date) =>
      onChange(wallClockAt(picked.getTime(), 'UTC').format('HH:mm')),
  } as const;
  return Platform.OS === 'android' ? (
    renderButton(() =>
      DateTimePickerAndroid.open({
        ...picker,
        positiveButton: { label: buttons.confirm },
        negativeButton: { label: buttons.cancel },
      }),
    )
  ) : (
    <DateTimePicker
      {...picker}
      display="compact"
      locale={locale}
      themeVariant={scheme}
      accessibilityLabel={label}
    />
  );
}
