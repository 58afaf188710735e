import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import type {DateTimePickerProps} from '../system';

/** The library's own component resets its dialog whenever a callback prop changes. */
export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const {mode} = props;
  const confirmValue = useEffectEvent(props.onConfirm);
  const cancelPicker = useEffectEvent(props.onCancel);

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: props.value,
      positiveButton: {label: props.confirmLabel},
      negativeButton: {label: props.cancelLabel},
      onValueChange: (_event, value) => confirmValue(value),
      onDismiss: () => cancelPicker(),
      onError: () => cancelPicker(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
