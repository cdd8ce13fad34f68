import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {touch} from '../theme/tokens';

export type TouchableProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
};

/** Whatever can be tapped: big enough for a thumb, and dimmed while pressed. */
const Touchable = ({style, ...props}: TouchableProps) => (
  <Pressable
    role="button"
    {...props}
    style={({pressed}) => [
      styles.target,
      style,
      pressed && styles.pressed,
      props.disabled && styles.disabled,
    ]}
  />
);

const styles = StyleSheet.create({
  target: {minHeight: touch.least, minWidth: touch.least},
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.4},
});

export default Touchable;
