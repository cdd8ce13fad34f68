import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {activityIcons} from '../theme/activityIcons';
import {useTheme} from '../theme/ThemeContext';
import type {ActivityType} from '../types/records';
import Icon from './Icon';

interface ActivityBlockProps {
  type: ActivityType;
  showsIcon: boolean;
  /** Sets the size and position. */
  style: StyleProp<ViewStyle>;
}

/** A rectangle in the colour of `type`, with its icon centred. */
const ActivityBlock = ({type, showsIcon, style}: ActivityBlockProps) => {
  const {colors} = useTheme();
  return (
    <View style={[styles.block, {backgroundColor: colors[type]}, style]}>
      {showsIcon && <Icon name={activityIcons[type]} tone="onFill" size={11} />}
    </View>
  );
};

const styles = StyleSheet.create({
  block: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
});

export default ActivityBlock;
