import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

const DIALOGS = ['date', 'time'];

/** Android's picker is a dialog of its own, and takes a date or a time, so 'datetime' asks twice. */
const DatePicker = ({ mode, value, onPick, onDismiss }) => {
  const ask = ([step, ...later], soFar) =>
    DateTimePickerAndroid.open({
      mode: step,
      value: soFar,
      timeZoneName: 'UTC',
      is24Hour: true,
      onDismiss,
      onError: onDismiss,
      onValueChange: (event, date) => (later.length > 0 ? ask(later, date) : onPick(date)),
    });
  const open = useEffectEvent(() => ask(mode === 'datetime' ? DIALOGS : [mode], value));

  useEffect(() => {
    open();
    return () => DIALOGS.forEach(dialog => DateTimePickerAndroid.dismiss(dialog));
  }, []);
  return null;
};

export default DatePicker;
