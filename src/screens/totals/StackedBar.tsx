import {StyleSheet, View} from 'react-native';
import Icon from '../../components/Icon';
import {DOWN_TYPES} from '../../domain/activity';
import {activityIcons} from '../../theme/activityIcons';
import {useTheme} from '../../theme/ThemeContext';
import type {DownType} from '../../types/records';

/** A narrower segment has no space for its icon. */
const MIN_ICON_PERCENT = 6;

interface StackedBarProps {
  counts: Record<DownType, number>;
  /** The total count that fills the whole width. */
  maxCount: number;
}

/** One segment per down type. The icons identify the types without colour. */
const StackedBar = ({counts, maxCount}: StackedBarProps) => {
  const {colors} = useTheme();
  return (
    <View style={styles.bar}>
      {DOWN_TYPES.map(type => {
        const percent = (counts[type] / maxCount) * 100;
        return (
          <View
            key={type}
            style={[
              styles.segment,
              {width: `${percent}%`, backgroundColor: colors[type]},
            ]}>
            {percent >= MIN_ICON_PERCENT && (
              <Icon name={activityIcons[type]} tone="onFill" size={11} />
            )}
          </View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {flex: 1, flexDirection: 'row', height: 22},
  segment: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
});

export default StackedBar;
