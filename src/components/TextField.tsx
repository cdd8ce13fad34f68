import {
  createContext,
  useContext,
  type ComponentType,
  type ReactNode,
} from 'react';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {useTheme} from '../theme/ThemeContext';
import {fontSizes, radii, space, touch} from '../theme/tokens';
import {Caption} from './AppText';
import {layout} from './layout';
import {FieldError} from './Remark';

/** A sheet hands in its own input, which lifts it above the keyboard. */
export const InputContext =
  createContext<ComponentType<TextInputProps>>(TextInput);

interface FieldProps {
  label: string;
  error?: string;
  children?: ReactNode;
}

export const Field = ({label, error, children}: FieldProps) => (
  <View style={styles.field}>
    <Caption strong aria-hidden>
      {label}
    </Caption>
    {children}
    <FieldError text={error} />
  </View>
);

export type TextFieldProps = FieldProps & TextInputProps;

/** Its children stand beside the input. */
const TextField = ({label, error, children, ...props}: TextFieldProps) => {
  const Input = useContext(InputContext);
  const {colors, scheme} = useTheme();
  return (
    <Field label={label} error={error}>
      <View style={layout.row}>
        <Input
          aria-label={label}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.muted}
          selectionColor={colors.accent}
          {...props}
          style={[
            styles.input,
            {
              color: colors.text,
              backgroundColor: colors.page,
              borderColor: error ? colors.danger : colors.outline,
            },
          ]}
        />
        {children}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  field: {gap: space.tight},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touch.field,
    padding: space.apart,
    borderWidth: 1,
    borderRadius: radii.control,
    fontSize: fontSizes.body,
  },
});

export default TextField;
