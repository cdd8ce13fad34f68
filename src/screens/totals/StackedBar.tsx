import {StyleSheet, View} from 'react-native';
import ActivityBlock from '../../components/ActivityBlock';
import {DOWN_TYPES} from '../../domain/activity';
import type {DownType} from '../../types/records';

/** A narrower segment has no space for its icon. */
const MIN_ICON_PERCENT = 6;

interface StackedBarProps {
  counts: Record<DownType, number>;
  /** The total count that fills the whole width. */
  maxCount: number;
}

/** One segment per down type. The icons identify the types without colour. */
const StackedBar = ({counts, maxCount}: StackedBarProps) => (
  <View style={styles.bar}>
    {DOWN_TYPES.map(type => {
      const percent = (counts[type] / maxCount) * 100;
      return (
        <ActivityBlock
          key={type}
          type={type}
          showsIcon={percent >= MIN_ICON_PERCENT}
          style={{width: `${percent}%`}}
        />
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  bar: {flex: 1, flexDirection: 'row', height: 22},
});

export default StackedBar;
