import type {IOSNativeProps} from '@react-native-community/datetimepicker';
import type {ComponentType} from 'react';
import {View} from 'react-native';
import type {DateTimeFieldProps} from '../../types/services';
import {frameStyle} from './frameStyle';
import {fromPickerDate, PICKER_ZONE, toPickerDate} from './pickerTime';

interface Props extends DateTimeFieldProps {
  Picker: ComponentType<IOSNativeProps>;
}

/**
 * The system's compact control opens over the form, so it also fits a dialog.
 * It writes the value itself, by the phone's region and 24-hour switch.
 */
export function IosDateTimeField({
  Picker,
  label,
  mode,
  value,
  onChange,
  look,
}: Props) {
  return (
    <View style={frameStyle(look)}>
      <Picker
        accessibilityLabel={label}
        display="compact"
        mode={mode}
        timeZoneName={PICKER_ZONE}
        value={toPickerDate(value)}
        onValueChange={(_event, date) => onChange(fromPickerDate(date, mode))}
        themeVariant={look.scheme}
        accentColor={look.accent}
      />
    </View>
  );
}
