import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Caption, Title} from '../../components/AppText';
import Card from '../../components/Card';
import {layout} from '../../components/layout';
import Touchable from '../../components/Touchable';
import {useWording} from '../../components/wording';
import {monthOf} from '../../domain/calendar';
import {logsIn, type Day} from '../../domain/days';
import {lengthInDays} from '../../domain/periods';
import {totalsOf} from '../../domain/totals';
import type {CalendarDate, DateRange} from '../../types/records';
import StackedBar from './StackedBar';

const MAX_DAILY_BARS = 31;

interface DownsChartProps {
  days: Day[];
  range: DateRange;
  now: number;
  onOpenDay(date: CalendarDate): void;
  onOpenMonth(date: CalendarDate): void;
}

/** The bars are horizontal, so that each is a touch target at least 44 pt tall. */
const DownsChart = ({
  days,
  range,
  now,
  onOpenDay,
  onOpenMonth,
}: DownsChartProps) => {
  const {t} = useTranslation();
  const words = useWording();
  const isDaily = lengthInDays(range) <= MAX_DAILY_BARS;

  const groups = new Map<CalendarDate, Day[]>();
  days.forEach(day => {
    const date = isDaily ? day.date : `${monthOf(day.date)}-01`;
    groups.set(date, [...(groups.get(date) ?? []), day]);
  });
  const bars = [...groups].map(([date, group]) => ({
    date,
    label: isDaily ? words.date(date) : words.shortMonth(monthOf(date)),
    totals: totalsOf(logsIn(group), now),
  }));
  const maxCount = Math.max(1, ...bars.map(({totals}) => totals.downs));

  return (
    <Card>
      <Title>{t(isDaily ? 'totals.byDay' : 'totals.byMonth')}</Title>
      <View style={layout.tucked}>
        {bars.map(({date, label, totals}) => (
          <Touchable
            key={date}
            testID={`bar-${date}`}
            accessibilityHint={words.typesOf(totals)}
            style={layout.row}
            onPress={() => (isDaily ? onOpenDay : onOpenMonth)(date)}>
            <Caption style={styles.label}>{label}</Caption>
            <StackedBar counts={totals.downsByType} maxCount={maxCount} />
            <Caption strong tone="text" style={styles.count}>
              {words.count(totals.downs)}
            </Caption>
          </Touchable>
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  label: {width: '29%'},
  count: {minWidth: '9%', flexShrink: 0, textAlign: 'right'},
});

export default DownsChart;
