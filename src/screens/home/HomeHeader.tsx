import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Caption, Title} from '../../components/AppText';
import {IconButton} from '../../components/Button';
import Icon from '../../components/Icon';
import {layout} from '../../components/layout';
import {useWording} from '../../components/wording';
import type {ClockState} from '../../domain/today';
import {useTheme} from '../../theme/ThemeContext';
import {space} from '../../theme/tokens';
import type {CalendarDate} from '../../types/records';
import type {Navigation} from '../../types/routes';

const STATE_LOOKS = {
  off: {name: 'circle-outline', tone: 'muted'},
  onShift: {name: 'circle', tone: 'success'},
  onBreak: {name: 'coffee', tone: 'break'},
} as const;

const HomeHeader = ({date, state}: {date: CalendarDate; state: ClockState}) => {
  const {t} = useTranslation();
  const words = useWording();
  const {navigate} = useNavigation<Navigation>();
  const {colors} = useTheme();
  const {top} = useSafeAreaInsets();
  return (
    <View
      style={[
        layout.spread,
        styles.header,
        {
          paddingTop: top + space.tight,
          backgroundColor: colors.card,
          borderColor: colors.line,
        },
      ]}>
      <View>
        <Title size="heading">{words.date(date)}</Title>
        <View style={styles.state}>
          <Icon {...STATE_LOOKS[state]} size={12} />
          <Caption
            strong
            role="status"
            testID="clock-state"
            tone={STATE_LOOKS[state].tone}>
            {t(`home.states.${state}`)}
          </Caption>
        </View>
      </View>
      <View style={styles.state}>
        <IconButton
          icon="history"
          label={t('titles.History')}
          onPress={() => navigate('History')}
        />
        <IconButton
          icon="chart-bar"
          label={t('titles.Totals')}
          onPress={() => navigate('Totals')}
        />
        <IconButton
          icon="cog"
          label={t('titles.Settings')}
          onPress={() => navigate('Settings')}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    paddingLeft: space.edge,
    paddingRight: space.close,
    paddingBottom: space.tight,
    borderBottomWidth: 1,
  },
  state: {flexDirection: 'row', alignItems: 'center', gap: space.tight},
});

export default memo(HomeHeader);
