import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {HOUR} from '../domain/time';
import {useTheme} from '../theme/ThemeContext';
import type {ActivityType} from '../types/records';
import ActivityBlock from './ActivityBlock';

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
    <ActivityBlock
      type={type}
      showsIcon={showsIcon}
      style={[
        styles.segment,
        {
          left: `${(offsetMs / HOUR) * 100}%`,
          width: `${(durationMs / HOUR) * 100}%`,
          borderColor: colors.card,
        },
      ]}
    />
  );
};

const styles = StyleSheet.create({
  segment: {
    position: 'absolute',
    height: '100%',
    borderRightWidth: 1,
  },
});

export default memo(StripSegment);
