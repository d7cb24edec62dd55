import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { toCalendarDate } from '@/domain/dates';

import type { DatePickerProps } from './services';

function buildPickerProps({ value, minimumDate, onSelect, onDismiss }: DatePickerProps) {
  return {
    mode: 'date' as const,
    value: parseISO(value),
    minimumDate: parseISO(minimumDate),
    onValueChange: (_event: unknown, date: Date) => onSelect(toCalendarDate(date)),
    onDismiss,
  };
}

function InlineCalendar(props: DatePickerProps) {
  return (
    <DateTimePicker
      {...buildPickerProps(props)}
      accessibilityLabel={props.label}
      display="inline"
      locale={props.locale}
      themeVariant={props.colorScheme}
    />
  );
}

/** The library's Android component resets the open dialog to `value` at each render. */
function CalendarDialog(props: DatePickerProps) {
  const openDialog = useEffectEvent(() => DateTimePickerAndroid.open(buildPickerProps(props)));
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

/** A calendar below the field on iOS, and the system's dialog on Android. */
export const DatePicker = Platform.OS === 'ios' ? InlineCalendar : CalendarDialog;
