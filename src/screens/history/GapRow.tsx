import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Caption} from '../../components/AppText';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import {layout} from '../../components/layout';
import Touchable from '../../components/Touchable';
import {useWording} from '../../components/wording';
import {msOf} from '../../domain/time';
import type {Gap} from '../../domain/timeline';
import {useTheme} from '../../theme/ThemeContext';
import {radii, space} from '../../theme/tokens';
import type {CalendarDate, Shift} from '../../types/records';
import type {Navigation} from '../../types/routes';

const GapRow = ({
  gap,
  date,
  shift,
}: {
  gap: Gap;
  date: CalendarDate;
  shift: Shift | undefined;
}) => {
  const {t} = useTranslation();
  const words = useWording();
  const {colors} = useTheme();
  const {navigate} = useNavigation<Navigation>();
  return (
    <View style={[layout.spread, styles.gap, {borderColor: colors.outline}]}>
      <Touchable
        style={[layout.row, styles.main]}
        onPress={() => navigate('EntryEdit', {date, gap})}>
        <Icon name="plus" tone="primary" />
        <View style={layout.shrink}>
          <Caption strong tone="text">
            {t('day.gap', {
              length: words.minutes(msOf(gap.end) - msOf(gap.start)),
            })}
          </Caption>
          <Caption>{words.between(gap.start, gap.end)}</Caption>
        </View>
      </Touchable>
      <Button
        look="plain"
        icon="fast-forward"
        label={t('titles.CatchUp')}
        onPress={() => navigate('CatchUp', {shift, gapStart: gap.start})}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  gap: {
    paddingHorizontal: space.apart,
    paddingVertical: space.tight,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.card,
  },
  main: {flexGrow: 1, flexShrink: 1},
});

export default GapRow;
