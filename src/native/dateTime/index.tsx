import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {Platform} from 'react-native';
import type {DateTimeFieldProps} from '../../types/services';
import {AndroidDateTimeField} from './AndroidDateTimeField';
import {IosDateTimeField} from './IosDateTimeField';

export const DateTimeField = (props: DateTimeFieldProps) =>
  Platform.OS === 'ios' ? (
    <IosDateTimeField {...props} Picker={DateTimePicker} />
  ) : (
    <AndroidDateTimeField {...props} dialogs={DateTimePickerAndroid} />
  );
