import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '../theme/palettes';
import {useTheme} from '../theme/ThemeContext';
import {radii, SOFT_SHADOW, space} from '../theme/tokens';
import AppText, {Caption} from './AppText';
import Icon, {type IconName} from './Icon';
import Touchable, {type TouchableProps} from './Touchable';

export interface ListRowProps extends TouchableProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  figures: string;
  children?: ReactNode;
}

const ListRow = ({
  icon,
  tone,
  title,
  figures,
  children,
  ...props
}: ListRowProps) => {
  const {colors} = useTheme();
  return (
    <Touchable {...props} style={[styles.row, {backgroundColor: colors.card}]}>
      <View style={[styles.disc, {backgroundColor: colors.page}]}>
        <Icon name={icon} tone={tone} />
      </View>
      <View style={styles.words}>
        <AppText size="title" strong>
          {title}
        </AppText>
        <Caption>{figures}</Caption>
        {children}
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.apart,
    paddingLeft: space.edge,
    paddingRight: space.close,
    borderRadius: radii.card,
    boxShadow: SOFT_SHADOW,
  },
  disc: {
    width: 48,
    height: 48,
    borderRadius: 24,
    alignItems: 'center',
    justifyContent: 'center',
  },
  words: {flex: 1, gap: 2, marginLeft: space.apart},
});

export default ListRow;
