import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../theme/ThemeContext';
import {radii, space, touch} from '../theme/tokens';
import {Caption} from './AppText';
import Icon, {type IconName} from './Icon';
import {layout} from './layout';

interface BannerProps {
  icon: IconName;
  tone?: 'primary' | 'warning' | 'danger';
  text: string;
}

/** A message that takes its own room, so it covers nothing. Its children are its actions. */
const Banner = ({
  icon,
  tone = 'primary',
  text,
  children,
}: PropsWithChildren<BannerProps>) => (
  <View
    style={[
      styles.banner,
      {backgroundColor: useTheme().colors[`${tone}Wash`]},
    ]}>
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[layout.row, styles.message]}>
      <Icon name={icon} tone={tone} size={20} />
      <Caption tone="text">{text}</Caption>
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.close,
    paddingHorizontal: space.apart,
    borderRadius: radii.control,
  },
  message: {
    flexGrow: 1,
    flexBasis: 160,
    minHeight: touch.least,
    paddingVertical: space.tight,
  },
});

export default Banner;
