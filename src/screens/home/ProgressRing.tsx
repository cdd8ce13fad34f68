import {StyleSheet, View} from 'react-native';
import {Circle, Svg} from 'react-native-svg';
import Icon from '../../components/Icon';
import {activityIcons} from '../../theme/activityIcons';
import {useTheme} from '../../theme/ThemeContext';
import type {ActivityType} from '../../types/records';
import {memo} from 'react';

const SIZE = 60;
const CENTRE = SIZE / 2;
const CHIP_SPOTS = 8;

const ring = (
  radius: number,
  strokeWidth: number,
  stroke: string,
  ...shares: number[]
) => (
  <Circle
    cx={CENTRE}
    cy={CENTRE}
    r={radius}
    fill="none"
    stroke={stroke}
    strokeWidth={strokeWidth}
    strokeDasharray={shares.map(share => share * 2 * Math.PI * radius)}
  />
);

/** Fills as the push comes nearer. The Tournament theme edges it like a chip. */
const ProgressRing = ({
  type,
  percent,
}: {
  type: ActivityType;
  percent: number;
}) => {
  const {colors, name} = useTheme();
  const isChip = name === 'tournament';
  const radius = isChip ? 20 : 27;
  return (
    <View aria-hidden style={styles.frame}>
      <View style={styles.fromTheTop}>
        <Svg width={SIZE} height={SIZE}>
          {isChip && ring(27, 6, colors.accent, 1, 0)}
          {isChip &&
            ring(27, 6, colors.page, 0.35 / CHIP_SPOTS, 0.65 / CHIP_SPOTS)}
          {isChip && ring(29.5, 1, colors.accent, 1, 0)}
          {ring(radius, 4, colors.line, 1, 0)}
          {ring(radius, 4, colors[type], percent / 100, 1)}
        </Svg>
      </View>
      <Icon name={activityIcons[type]} tone={type} size={isChip ? 20 : 26} />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  fromTheTop: {position: 'absolute', transform: [{rotate: '-90deg'}]},
});

export default memo(ProgressRing);
