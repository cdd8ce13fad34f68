import {ScrollView, StyleSheet, View} from 'react-native';
import type {Tone} from '../theme/palettes';
import {useTheme} from '../theme/ThemeContext';
import {radii, space, touch} from '../theme/tokens';
import AppText from './AppText';
import Icon, {type IconName} from './Icon';
import {layout} from './layout';
import Touchable from './Touchable';

interface ChipsProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: {value: Value; label: string; icon?: IconName; tone?: Tone}[];
  selected: Value | undefined;
  onSelect(value: Value): void;
  /** Suggestions stay on one line that scrolls. Fixed choices fill the width. */
  suggests?: boolean;
  /** For five choices on one line. */
  compact?: boolean;
}

const Chips = <Value,>({
  label,
  options,
  selected,
  onSelect,
  suggests,
  compact,
}: ChipsProps<Value>) => {
  const {colors} = useTheme();
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={suggests ? layout.pair : layout.wrap}>
      {options.map(({value, label: text, icon, tone = 'primary'}, index) => {
        const isSelected = value === selected;
        return (
          <Touchable
            key={index}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={[
              styles.chip,
              suggests ? styles.suggestion : styles.choice,
              compact && styles.compact,
              {
                backgroundColor: isSelected ? colors[tone] : colors.card,
                borderColor: isSelected ? colors[tone] : colors.outline,
              },
            ]}>
            {icon && (
              <Icon name={icon} size={18} tone={isSelected ? 'onFill' : tone} />
            )}
            <AppText
              strong={isSelected}
              size={suggests || compact ? 'small' : 'body'}
              tone={isSelected ? 'onFill' : 'text'}>
              {text}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
  return suggests ? (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.line}>
      {chips}
    </ScrollView>
  ) : (
    chips
  );
};

const styles = StyleSheet.create({
  line: {flexGrow: 0, flexShrink: 0},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tight,
    paddingHorizontal: space.apart,
    borderWidth: 1,
  },
  suggestion: {borderRadius: touch.least / 2},
  compact: {paddingHorizontal: space.tight},
  choice: {flexGrow: 1, maxWidth: '100%', borderRadius: radii.control},
});

export default Chips;
