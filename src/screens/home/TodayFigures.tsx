import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Caption} from '../../components/AppText';
import Card from '../../components/Card';
import Numeral from '../../components/Numeral';
import {useScreenClock} from '../../components/useScreenClock';
import {useWording} from '../../components/wording';
import {hourHundredths} from '../../domain/time';
import {showsShiftDowns, workedMs, type Today} from '../../domain/today';
import {space} from '../../theme/tokens';

const LiveHours = ({today, points}: {today: Today; points: number}) => {
  const words = useWording();
  const hundredths = useScreenClock(now =>
    hourHundredths(workedMs(today, now)),
  );
  return (
    <Numeral testID="live-hours" points={points}>
      {words.hundredths(hundredths)}
    </Numeral>
  );
};

const Figure = ({label, children}: PropsWithChildren<{label: string}>) => (
  <View accessible style={styles.figure}>
    {children}
    <Caption>{label}</Caption>
  </View>
);

const TodayFigures = ({today}: {today: Today}) => {
  const {t} = useTranslation();
  const words = useWording();
  const hasThree = showsShiftDowns(today);
  const points = hasThree ? 40 : 48;
  return (
    <Card>
      <View style={styles.figures}>
        <Figure label={t('home.hours')}>
          <LiveHours today={today} points={points} />
        </Figure>
        {hasThree && (
          <Figure
            label={t(today.openShift ? 'home.thisShift' : 'home.lastShift')}>
            <Numeral testID="shift-downs" points={points}>
              {words.count(today.shiftDowns)}
            </Numeral>
          </Figure>
        )}
        <Figure label={t('home.todaysDowns')}>
          <Numeral testID="today-downs" points={points}>
            {words.count(today.downs)}
          </Numeral>
        </Figure>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  // Large digits bring their own air above.
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.close,
    marginTop: -space.close,
  },
  figure: {flexGrow: 1, alignItems: 'center'},
});

export default TodayFigures;
