import {useTranslation} from 'react-i18next';
import Page from '../../components/Page';
import RowGroup, {ActionRow, InfoRow} from '../../components/RowGroup';
import {dotted, useWording} from '../../components/wording';
import {useServices} from '../../services/ServicesContext';
import {useAppSelector} from '../../store/hooks';
import {listBackups} from '../../store/restoreSources';
import LocalSources from './LocalSources';
import {problemText} from './problemText';
import UndoRestoreBanner from './UndoRestoreBanner';
import {useLookup} from './useLookup';
import {useRestoring} from './useRestoring';

const CloudBackups = () => {
  const {t} = useTranslation();
  const words = useWording();
  const restoring = useRestoring();
  const {value: backups, error} = useLookup(listBackups);

  if (error) {
    return (
      <InfoRow
        icon="cloud-alert-outline"
        title={problemText(error, t) ?? t('cloud.refused')}
      />
    );
  }
  if (!backups) {
    return <InfoRow icon="cloud-search-outline" title={t('restore.looking')} />;
  }
  if (backups.length === 0) {
    return (
      <InfoRow
        icon="cloud-outline"
        title={t('restore.none')}
        subtitle={t('restore.noneLine')}
      />
    );
  }

  return backups.map(({id, createdAt, recordCount, mine, uploaded}) => (
    <ActionRow
      key={id}
      testID="cloud-backup"
      icon="cloud-download-outline"
      title={words.momentOf(createdAt)}
      subtitle={dotted(
        t('counts.records', {count: recordCount}),
        !mine && t('restore.otherInstall'),
        !uploaded && t('restore.notUploaded'),
      )}
      onPress={() => restoring.from({from: 'cloud', id})}
    />
  ));
};

const RestoreScreen = () => {
  const {t} = useTranslation();
  const {backupStore} = useServices();
  const canUndo = useAppSelector(state => !!state.device.undoableCopy);
  return (
    <Page flush footer={canUndo && <UndoRestoreBanner />}>
      {backupStore && (
        <RowGroup title={t('backup.cloud')}>
          <CloudBackups />
        </RowGroup>
      )}
      <LocalSources />
    </Page>
  );
};

export default RestoreScreen;
