import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import Remark from '../../components/Remark';
import RowGroup, {
  ActionRow,
  InfoRow,
  RowPanel,
} from '../../components/RowGroup';
import {dotted, useWording} from '../../components/wording';
import {backUp} from '../../store/backingUp';
import {useAppDispatch, useAppSelector, useSettings} from '../../store/hooks';
import {isSignedIn} from '../../store/restoreSources';
import {useTheme} from '../../theme/ThemeContext';
import type {Navigation} from '../../types/routes';
import {useLookup} from './useLookup';

const CloudGroup = () => {
  const {t} = useTranslation();
  const words = useWording();
  const {colors} = useTheme();
  const {navigate} = useNavigation<Navigation>();
  const dispatch = useAppDispatch();
  const {lastBackupAt} = useSettings();
  const {lastBackupRecords: count, pendingBackup} = useAppSelector(
    state => state.device,
  );
  const {isBackingUp, backupOutcome} = useAppSelector(state => state.status);
  const isSignedOut = useLookup(isSignedIn).value === false;

  // Retries of a queued backup go on unseen.
  const isSending = isBackingUp && backupOutcome !== 'queued';
  const isQueued = !!pendingBackup && !isSending;
  const failure =
    backupOutcome === 'full' || backupOutcome === 'refused'
      ? backupOutcome
      : null;
  const lastBackup =
    lastBackupAt &&
    dotted(
      words.momentOf(lastBackupAt),
      typeof count === 'number' && t('counts.records', {count}),
    );

  return (
    <RowGroup title={t('backup.cloud')}>
      <InfoRow
        icon="cloud-check-outline"
        title={t('backup.last')}
        subtitle={lastBackup ?? t('backup.never')}>
        {isSending && (
          <ActivityIndicator
            aria-label={t('backup.sending')}
            color={colors.accent}
          />
        )}
      </InfoRow>
      {(isSignedOut || isQueued || failure) && (
        <RowPanel>
          {isSignedOut && (
            <Remark
              icon="account-alert-outline"
              tone="warning"
              text={t('cloud.signedOut')}
            />
          )}
          {isQueued && (
            <Remark
              icon="cloud-clock-outline"
              tone="warning"
              text={t('cloud.queued')}
            />
          )}
          {failure && (
            <Remark
              icon="alert-circle"
              tone="danger"
              text={t(`cloud.${failure}`)}
            />
          )}
        </RowPanel>
      )}
      <ActionRow
        icon="cloud-upload-outline"
        title={t('backup.backUp')}
        subtitle={t(isSending ? 'backup.sending' : 'backup.backUpLine')}
        disabled={isSignedOut || isSending}
        onPress={() => dispatch(backUp())}
      />
      <ActionRow
        icon="cloud-download-outline"
        title={t('backup.restore')}
        subtitle={t('backup.restoreLine')}
        disabled={isSignedOut}
        onPress={() => navigate('Restore')}
      />
    </RowGroup>
  );
};

export default CloudGroup;
