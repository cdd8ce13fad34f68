import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import {useScreenClock} from '../../components/useScreenClock';
import {isForgotten} from '../../domain/forgotten';
import {isDownOverdue} from '../../domain/overdue';
import type {Today} from '../../domain/today';
import {useAppSelector} from '../../store/hooks';
import {selectDownMs, selectIsBackupDue} from '../../store/selectors';
import type {Navigation} from '../../types/routes';
import UnreadableBanner from '../recovery/UnreadableBanner';

const Reminders = ({today: {openShift, openEntry}}: {today: Today}) => {
  const {t} = useTranslation();
  const {navigate} = useNavigation<Navigation>();
  const downMs = useAppSelector(selectDownMs);
  const isBackupDue = useAppSelector(
    state => !openShift && selectIsBackupDue(state),
  );
  const isDownLong = useScreenClock(
    now => !!openEntry && isDownOverdue(openEntry, downMs, now),
  );
  const isShiftLong = useScreenClock(
    now => !!openShift && isForgotten(openShift, now),
  );
  return (
    <>
      <UnreadableBanner consequence="logging" />
      {isShiftLong && (
        <Banner
          tone="warning"
          icon="clock-alert-outline"
          text={t('home.stillOnShift')}
        />
      )}
      {isDownLong && (
        <Banner
          tone="warning"
          icon="timer-alert-outline"
          text={t('home.stillRunning')}>
          <Button
            look="plain"
            label={t('home.catchUpNow')}
            onPress={() => navigate('CatchUp', {shift: openShift})}
          />
        </Banner>
      )}
      {isBackupDue && (
        <Banner icon="cloud-upload-outline" text={t('home.backupDue')}>
          <Button
            look="plain"
            label={t('home.backUp')}
            onPress={() => navigate('Backup')}
          />
        </Banner>
      )}
    </>
  );
};

export default Reminders;
