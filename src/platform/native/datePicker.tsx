import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import React, { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import type { DatePicker, DatePickerProps } from '../views';

const toLocalDate = (date?: string) =>
  date === undefined ? undefined : dayjs(date).toDate();

function getPickerOptions(props: DatePickerProps) {
  return {
    mode: 'date' as const,
    value: dayjs(props.value).toDate(),
    minimumDate: toLocalDate(props.minimumDate),
    maximumDate: toLocalDate(props.maximumDate),
    onValueChange: (_event: unknown, date: Date) =>
      props.onChange(dayjs(date).format('YYYY-MM-DD')),
  };
}

function InlinePicker(props: DatePickerProps) {
  return (
    <DateTimePicker
      {...getPickerOptions(props)}
      display="inline"
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      accessibilityLabel={props.accessibilityLabel}
    />
  );
}

/** Uses the imperative API, because the library's component reopens the dialog when a prop changes. */
function DialogPicker(props: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getPickerOptions(props),
      onDismiss: props.onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);
  return null;
}

export function createDatePicker(): DatePicker {
  return Platform.OS === 'android'
    ? { presentation: 'dialog', View: DialogPicker }
    : { presentation: 'inline', View: InlinePicker };
}
