import {useIsFocused, useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import ListRow from '../../components/ListRow';
import {ReviewFlag} from '../../components/Remark';
import {useClockValue} from '../../components/useClockValue';
import {useWording} from '../../components/wording';
import type {Day} from '../../domain/days';
import {needsReview} from '../../domain/faults';
import {isRunning} from '../../domain/spans';
import {totalsOf} from '../../domain/totals';
import {useServices} from '../../services/ServicesContext';
import {useAppSelector} from '../../store/hooks';
import type {Navigation} from '../../types/routes';

const Row = ({day, isTicking}: {day: Day; isTicking: boolean}) => {
  const {t} = useTranslation();
  const words = useWording();
  const {clock} = useServices();
  const {navigate} = useNavigation<Navigation>();
  const isFlagged = useAppSelector(({ledger}) =>
    needsReview(ledger, day, clock.now()),
  );
  const figures = useClockValue(
    now => words.summaryOf(totalsOf(day.logs, now)),
    isTicking,
  );
  return (
    <ListRow
      testID={`day-${day.date}`}
      icon={isRunning(day) ? 'progress-clock' : 'calendar-check'}
      tone={isRunning(day) ? 'success' : 'primary'}
      title={words.date(day.date)}
      figures={figures}
      onPress={() => navigate('DayDetail', {date: day.date})}>
      {isFlagged && <ReviewFlag text={t('history.needsReview')} />}
    </ListRow>
  );
};

const RunningRow = ({day}: {day: Day}) => (
  <Row day={day} isTicking={useIsFocused()} />
);

/** Only the day of an open shift follows the clock. */
const DayRow = ({day}: {day: Day}) =>
  isRunning(day) ? (
    <RunningRow day={day} />
  ) : (
    <Row day={day} isTicking={false} />
  );

export default memo(DayRow);
