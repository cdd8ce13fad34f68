import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import {useWording} from '../../components/wording';
import type {Day} from '../../domain/days';
import {needsReview} from '../../domain/faults';
import {useLedger} from '../../store/hooks';
import type {Navigation} from '../../types/routes';

const AT_A_TIME = 12;

/** Names the days whose flags could make these figures wrong. */
const ReviewNotice = ({days, now}: {days: Day[]; now: number}) => {
  const {t} = useTranslation();
  const words = useWording();
  const ledger = useLedger();
  const {navigate} = useNavigation<Navigation>();
  const [shown, setShown] = useState(AT_A_TIME);
  const flagged = days.filter(day => needsReview(ledger, day, now));

  if (flagged.length === 0) {
    return null;
  }

  return (
    <Banner
      tone="warning"
      icon="alert"
      text={t('totals.needReview', {count: flagged.length})}>
      {flagged.slice(0, shown).map(({date}) => (
        <Button
          key={date}
          look="plain"
          label={words.date(date)}
          onPress={() => navigate('DayDetail', {date})}
        />
      ))}
      {flagged.length > shown && (
        <Button
          look="plain"
          label={t('common.more')}
          onPress={() => setShown(shown + AT_A_TIME)}
        />
      )}
    </Banner>
  );
};

export default ReviewNotice;
