import {StyleSheet, Text, type TextProps} from 'react-native';
import type {Tone} from '../theme/palettes';
import {useTheme} from '../theme/ThemeContext';
import {fontSizes} from '../theme/tokens';

export interface AppTextProps extends TextProps {
  size?: keyof typeof fontSizes;
  tone?: Tone;
  strong?: boolean;
}

const AppText = ({
  size = 'body',
  tone = 'text',
  strong,
  style,
  ...props
}: AppTextProps) => {
  const {colors} = useTheme();
  return (
    <Text
      {...props}
      style={[
        styles.text,
        strong && styles.strong,
        {color: colors[tone], fontSize: fontSizes[size]},
        style,
      ]}
    />
  );
};

export const Caption = (props: AppTextProps) => (
  <AppText size="small" tone="muted" {...props} />
);

export const Title = (props: AppTextProps) => (
  <AppText role="heading" size="title" strong {...props} />
);

const styles = StyleSheet.create({
  text: {flexShrink: 1, maxWidth: '100%'},
  strong: {fontWeight: '600'},
});

export default AppText;
