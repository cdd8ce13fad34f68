import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {sameLabel} from '../domain/labels';
import {MAX_LENGTH} from '../domain/limits';
import Chips from './Chips';
import {layout} from './layout';
import TextField, {type TextFieldProps} from './TextField';

export type LabelFieldProps = TextFieldProps & {
  value: string;
  onChangeText(text: string): void;
  suggestions: string[];
};

/** A short text that is quicker tapped than typed. */
const LabelField = ({suggestions, ...props}: LabelFieldProps) => {
  const {t} = useTranslation();
  return (
    <View style={layout.stack}>
      <TextField
        autoCorrect={false}
        returnKeyType="done"
        maxLength={MAX_LENGTH.label}
        {...props}
      />
      {suggestions.length > 0 && (
        <Chips
          suggests
          label={t('fields.suggestions')}
          options={suggestions.map(value => ({value, label: value}))}
          selected={suggestions.find(each => sameLabel(each, props.value))}
          onSelect={props.onChangeText}
        />
      )}
    </View>
  );
};

export default LabelField;
