import {StyleSheet} from 'react-native';
import type {Tone} from '../theme/palettes';
import {useTheme} from '../theme/ThemeContext';
import {radii, space, touch} from '../theme/tokens';
import AppText from './AppText';
import Icon, {type IconName} from './Icon';
import {layout} from './layout';
import Touchable, {type TouchableProps} from './Touchable';

export interface ButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  look?: 'filled' | 'outline' | 'plain';
  tone?: Tone;
  /** One of a row of tall buttons, for a thumb on the move. */
  live?: boolean;
}

const Button = ({
  label,
  icon,
  look = 'filled',
  tone = 'primary',
  live,
  style,
  ...props
}: ButtonProps) => {
  const {colors} = useTheme();
  const ink = look === 'filled' ? 'onFill' : tone;
  const isPlain = look === 'plain';
  const paint = {
    borderColor: colors[tone],
    backgroundColor: look === 'filled' ? colors[tone] : colors.card,
  };
  return (
    <Touchable
      {...props}
      style={[
        styles.button,
        !isPlain && [styles.boxed, paint],
        live && styles.live,
        style,
      ]}>
      {icon && <Icon name={icon} tone={ink} size={isPlain ? 18 : 22} />}
      <AppText
        strong
        tone={ink}
        size={isPlain ? 'small' : live ? 'title' : 'body'}
        style={layout.centred}>
        {label}
      </AppText>
    </Touchable>
  );
};

export const IconButton = ({
  label,
  icon,
  tone = 'primary',
  ...props
}: TouchableProps & {label: string; icon: IconName; tone?: Tone}) => (
  <Touchable {...props} aria-label={label} style={styles.button}>
    <Icon name={icon} tone={tone} size={26} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    columnGap: 6,
    padding: space.tight,
  },
  boxed: {
    minHeight: touch.field,
    paddingHorizontal: space.edge,
    borderRadius: radii.control,
    borderWidth: 1.5,
  },
  live: {flex: 1, minHeight: touch.live, paddingHorizontal: space.tight},
});

export default Button;
