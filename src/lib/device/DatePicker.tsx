import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns';
import { Platform } from 'react-native';

import { toCalendarDate } from '@/domain/dates';

import type { DatePickerProps } from './services';

/** A calendar below the field on iOS, and the system's dialog on Android. */
export function DatePicker(props: DatePickerProps) {
  return (
    <DateTimePicker
      accessibilityLabel={props.label}
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={parseISO(props.value)}
      minimumDate={parseISO(props.minimumDate)}
      locale={props.locale}
      themeVariant={props.colorScheme}
      onValueChange={(_event, date) => props.onSelect(toCalendarDate(date))}
      onDismiss={props.onDismiss}
    />
  );
}
