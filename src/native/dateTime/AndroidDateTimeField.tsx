import type {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect} from 'react';
import {Appearance, Keyboard, Pressable, StyleSheet, Text} from 'react-native';
import type {DateTimeFieldProps} from '../../types/services';
import {frameStyle} from './frameStyle';
import {fromPickerDate, PICKER_ZONE, toPickerDate} from './pickerTime';

interface Props extends DateTimeFieldProps {
  dialogs: Pick<typeof DateTimePickerAndroid, 'open'>;
}

export function AndroidDateTimeField({
  dialogs,
  label,
  mode,
  value,
  valueText,
  onChange,
  uses24Hours,
  look,
}: Props) {
  // The dialogs take their colours from the day or night PickerDialog style.
  useEffect(() => Appearance.setColorScheme(look.scheme), [look.scheme]);

  const ask = (
    part: 'date' | 'time',
    from: Date,
    onPicked: (date: Date) => void,
  ) =>
    dialogs.open({
      mode: part,
      value: from,
      timeZoneName: PICKER_ZONE,
      is24Hour: uses24Hours,
      positiveButton: {textColor: look.accent},
      negativeButton: {textColor: look.accent},
      onValueChange: (_event, date) => onPicked(date),
    });

  const handlePicked = (date: Date) => onChange(fromPickerDate(date, mode));

  const handlePress = () => {
    Keyboard.dismiss();
    // Android has no dialog for both. Cancelling either one changes nothing.
    ask('date', toPickerDate(value), day =>
      mode === 'date' ? handlePicked(day) : ask('time', day, handlePicked),
    );
  };

  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={label}
      accessibilityValue={{text: valueText}}
      onPress={handlePress}
      style={({pressed}) => [frameStyle(look), pressed && styles.pressed]}>
      <Text style={[styles.value, {color: look.text}]}>{valueText}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.7},
  value: {fontSize: 16},
});
