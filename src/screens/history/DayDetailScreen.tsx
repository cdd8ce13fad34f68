import {useLayoutEffect} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Page, {ListPage} from '../../components/Page';
import TotalsFigures from '../../components/TotalsFigures';
import {useHeaderButtons} from '../../components/useHeaderButtons';
import {useNow} from '../../components/useScreenClock';
import {useWording} from '../../components/wording';
import type {ShiftLog} from '../../domain/days';
import {timelineOf, type TimelineItem} from '../../domain/timeline';
import {useAppSelector} from '../../store/hooks';
import {selectDaySummary} from '../../store/selectors';
import type {Entry, Shift} from '../../types/records';
import type {ScreenProps} from '../../types/routes';
import UndoMessage from '../home/UndoMessage';
import EntryRow from './EntryRow';
import GapRow from './GapRow';
import ShiftHeading from './ShiftHeading';
import {useDaySharing} from './useDaySharing';

type Item = {log: ShiftLog} & (TimelineItem | {heading: true});

function keyOf(item: Item) {
  const shiftId = item.log.shift?.record.id;
  return 'entry' in item
    ? item.entry.record.id
    : `${shiftId}/${'gap' in item ? item.gap.start : ''}`;
}

const DayDetailScreen = ({route, navigation}: ScreenProps<'DayDetail'>) => {
  const {date} = route.params;
  const {t} = useTranslation();
  const words = useWording();
  const now = useNow();
  const summary = useAppSelector(state => selectDaySummary(state, date, now));
  const handleShare = useDaySharing(date);

  useLayoutEffect(
    () => navigation.setOptions({title: words.fullDate(date)}),
    [date, navigation, words],
  );
  useHeaderButtons([
    {
      icon: 'share-variant',
      label: t('day.share'),
      disabled: !summary,
      onPress: handleShare,
    },
  ]);

  const footer = (
    <>
      <UndoMessage />
      <Button
        icon="plus"
        label={t('day.addEntry')}
        onPress={() => navigation.navigate('EntryEdit', {date})}
      />
    </>
  );
  const addShift = (
    <Button
      look="plain"
      icon="clock-plus-outline"
      label={t('shift.add')}
      onPress={() => navigation.navigate('ShiftEdit', {date})}
    />
  );

  if (!summary) {
    return (
      <Page footer={footer}>
        <EmptyState
          icon="calendar-blank-outline"
          title={t('day.empty')}
          line={t('day.emptyLine')}>
          <Button
            look="outline"
            icon="fast-forward"
            label={t('titles.CatchUp')}
            onPress={() => navigation.navigate('CatchUp', {date})}
          />
          {addShift}
        </EmptyState>
      </Page>
    );
  }

  const flagOf = (record: Shift | Entry | undefined) =>
    summary.flags
      .filter(flag => flag.record === record)
      .map(words.reasonFor)
      .join(' ');

  const renderItem = ({item}: {item: Item}) => {
    const shift = item.log.shift?.record;
    if ('entry' in item) {
      return (
        <EntryRow
          entry={item.entry.record}
          date={date}
          flag={flagOf(item.entry.record)}
        />
      );
    }
    return 'gap' in item ? (
      <GapRow gap={item.gap} date={date} shift={shift} />
    ) : (
      <ShiftHeading log={item.log} now={now} flag={flagOf(shift)} />
    );
  };

  return (
    <ListPage
      data={summary.logs.flatMap((log): Item[] => [
        {log, heading: true},
        ...timelineOf(log, now).map(item => ({log, ...item})),
      ])}
      keyExtractor={keyOf}
      renderItem={renderItem}
      ListHeaderComponent={
        <Card>
          <TotalsFigures totals={summary.totals} idPrefix="total" />
        </Card>
      }
      ListFooterComponent={addShift}
      footer={footer}
    />
  );
};

export default DayDetailScreen;
