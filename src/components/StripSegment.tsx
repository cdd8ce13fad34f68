import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {HOUR} from '../domain/time';
import {activityIcons} from '../theme/activityIcons';
import {useTheme} from '../theme/ThemeContext';
import type {ActivityType} from '../types/records';
import Icon from './Icon';

interface StripSegmentProps {
  type: ActivityType;
  offsetMs: number;
  durationMs: number;
  showsIcon: boolean;
}

/** One entry of a `ShiftStrip`. The parent view's width represents one hour. */
const StripSegment = ({
  type,
  offsetMs,
  durationMs,
  showsIcon,
}: StripSegmentProps) => {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.segment,
        {
          left: `${(offsetMs / HOUR) * 100}%`,
          width: `${(durationMs / HOUR) * 100}%`,
          backgroundColor: colors[type],
          borderColor: colors.card,
        },
      ]}>
      {showsIcon && <Icon name={activityIcons[type]} tone="onFill" size={11} />}
    </View>
  );
};

const styles = StyleSheet.create({
  segment: {
    position: 'absolute',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRightWidth: 1,
  },
});

export default memo(StripSegment);
