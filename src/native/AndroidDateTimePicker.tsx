import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';

import type {DateTimePickerProps} from '../contexts/deviceTypes';

/** Uses the imperative API: the component resets the dialog on each render. */
export function AndroidDateTimePicker(props: DateTimePickerProps) {
  const {mode} = props;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: props.value,
      minimumDate: props.minimumDate,
      is24Hour: true,
      onValueChange: (_, value) => props.onConfirm(value),
      onDismiss: props.onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
