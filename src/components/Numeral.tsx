import {StyleSheet} from 'react-native';
import {useTheme} from '../theme/ThemeContext';
import {CONDENSED_FONT} from '../theme/tokens';
import AppText, {type AppTextProps} from './AppText';

/** Condensed digits look smaller at the same size. */
const CONDENSED_SCALE = 1.25;

/** A figure whose digits are all one width, so that it does not jitter. */
const Numeral = ({points, ...props}: AppTextProps & {points: number}) => {
  const isCondensed = useTheme().name === 'tournament';
  return (
    <AppText
      tone="figure"
      strong={!isCondensed}
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        styles.digits,
        isCondensed && styles.condensed,
        {fontSize: isCondensed ? points * CONDENSED_SCALE : points},
      ]}
    />
  );
};

const styles = StyleSheet.create({
  digits: {fontVariant: ['tabular-nums']},
  condensed: {fontFamily: CONDENSED_FONT},
});

export default Numeral;
