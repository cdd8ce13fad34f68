import {memo} from 'react';
import {StyleSheet, type GestureResponderEvent} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import type {Tone} from '../theme/palettes';
import {useTheme} from '../theme/ThemeContext';
import {radii, space, touch} from '../theme/tokens';
import AppText from './AppText';
import Icon, {type IconName} from './Icon';
import {layout} from './layout';
import Touchable, {type TouchableProps} from './Touchable';

/** A `live` button with a longer label uses small text, to limit its height. */
const MAX_LARGE_LABEL_LENGTH = 18;
/** At a larger font scale, one word can be wider than a `live` button. */
const MAX_LIVE_FONT_SCALE = 1.5;

export interface ButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  look?: 'filled' | 'outline' | 'plain';
  tone?: Tone;
  /** A logging button: 56 pt tall, with an equal share of its row's width. */
  live?: boolean;
}

const ButtonView = ({
  label,
  icon,
  look = 'filled',
  tone = 'primary',
  live,
  style,
  ...props
}: ButtonProps) => {
  const {colors} = useTheme();
  const contentTone = look === 'filled' ? 'onFill' : tone;
  const isPlain = look === 'plain';
  const isSmall = isPlain || (live && label.length > MAX_LARGE_LABEL_LENGTH);
  const regularTextSize = live ? 'title' : 'body';
  const colorStyle = {
    borderColor: colors[tone],
    backgroundColor: look === 'filled' ? colors[tone] : colors.card,
  };
  return (
    <Touchable
      {...props}
      style={[
        styles.button,
        !isPlain && [styles.boxed, colorStyle],
        live && styles.live,
        style,
      ]}>
      {icon && <Icon name={icon} tone={contentTone} size={isSmall ? 18 : 22} />}
      <AppText
        strong
        tone={contentTone}
        size={isSmall ? 'small' : regularTextSize}
        maxFontSizeMultiplier={live ? MAX_LIVE_FONT_SCALE : undefined}
        style={layout.centred}>
        {label}
      </AppText>
    </Touchable>
  );
};

const MemoizedButtonView = memo(ButtonView);

/** Stabilises `onPress`, so that a new handler alone does not re-render the button. */
const Button = ({onPress, ...props}: ButtonProps) => {
  const handlePress = useLatestCallback((event: GestureResponderEvent) =>
    onPress?.(event),
  );
  return <MemoizedButtonView {...props} onPress={handlePress} />;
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
