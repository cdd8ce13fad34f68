import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Chips from '../../components/Chips';
import EmptyState from '../../components/EmptyState';
import Page, {Inset} from '../../components/Page';
import TotalsFigures from '../../components/TotalsFigures';
import {useNow} from '../../components/useScreenClock';
import {localDate} from '../../domain/calendar';
import {daysIn, logsIn} from '../../domain/days';
import {distinctLabels, sameLabel} from '../../domain/labels';
import {monthAround, periodAround} from '../../domain/periods';
import {atVenue, totalsOf} from '../../domain/totals';
import {useAppSelector, useLedger} from '../../store/hooks';
import type {CalendarDate} from '../../types/records';
import type {ScreenProps} from '../../types/routes';
import UndoMessage from '../home/UndoMessage';
import UnreadableBanner from '../recovery/UnreadableBanner';
import Breakdown from './Breakdown';
import DownsChart from './DownsChart';
import {PayCheckRow, SavedPayChecks} from './PayCheckRows';
import PeriodPicker, {type Period} from './PeriodPicker';
import PeriodSharing from './PeriodSharing';
import ReviewNotice from './ReviewNotice';
import {usePeriodRules} from './usePeriodRules';

const TotalsScreen = ({navigation}: ScreenProps<'Totals'>) => {
  const {t} = useTranslation();
  const ledger = useLedger();
  const now = useNow();
  const rules = usePeriodRules();
  const page = useRef<ScrollView>(null);
  const canUndo = useAppSelector(state => !!state.undo?.change.payChecks);
  const [venue, setVenue] = useState<string>();
  const [period, setPeriod] = useState((): Period => {
    const kind = rules.isChosen ? 'pay' : 'week';
    return {kind, range: periodAround(kind, localDate(now), rules)};
  });

  const allDays = daysIn(ledger, period.range);
  const days = atVenue(allDays, venue);
  const totals = totalsOf(logsIn(days), now);
  const venues = distinctLabels([
    ...logsIn(allDays).map(log => log.shift?.record.venue),
    venue,
  ]);
  const scope = {...period.range, venue};

  const handleOpenMonth = (date: CalendarDate) => {
    setPeriod({kind: 'month', range: monthAround(date)});
    page.current?.scrollTo({y: 0, animated: false});
  };

  return (
    <Page flush ref={page} footer={canUndo && <UndoMessage />}>
      <Inset>
        <PeriodPicker
          period={period}
          today={localDate(now)}
          onChange={setPeriod}
        />
        {venues.length > 0 && (
          <Chips
            suggests
            label={t('fields.venue')}
            options={[undefined, ...venues].map(value => ({
              value,
              label: value ?? t('totals.allVenues'),
            }))}
            selected={venues.find(each => sameLabel(each, venue))}
            onSelect={setVenue}
          />
        )}
        <UnreadableBanner consequence="totals" />
        <ReviewNotice days={days} now={now} />
        {days.length === 0 ? (
          <EmptyState
            icon="chart-bar"
            title={t('totals.empty')}
            line={t('totals.emptyLine')}>
            <Button
              look="outline"
              icon="fast-forward"
              label={t('history.addWithDowns')}
              onPress={() => navigation.navigate('CatchUp', {})}
            />
          </EmptyState>
        ) : (
          <>
            <Card>
              <TotalsFigures totals={totals} idPrefix="period" />
              <Breakdown totals={totals} />
            </Card>
            <PayCheckRow scope={scope} now={now} />
            <DownsChart
              days={days}
              range={period.range}
              now={now}
              onOpenDay={date => navigation.navigate('DayDetail', {date})}
              onOpenMonth={handleOpenMonth}
            />
          </>
        )}
      </Inset>
      {days.length > 0 && <PeriodSharing scope={scope} />}
      <SavedPayChecks now={now} />
    </Page>
  );
};

export default TotalsScreen;
