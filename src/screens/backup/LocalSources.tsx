import {useTranslation} from 'react-i18next';
import RowGroup, {ActionRow} from '../../components/RowGroup';
import {dotted, useWording} from '../../components/wording';
import {useAppSelector} from '../../store/hooks';
import {listSafetyCopies} from '../../store/restoreSources';
import {useLookup} from './useLookup';
import {useRestoring} from './useRestoring';

/** What can be restored without iCloud. */
const LocalSources = () => {
  const {t} = useTranslation();
  const words = useWording();
  const restoring = useRestoring();
  const latestCopy = useAppSelector(state => state.device.undoableCopy);
  const copies = useLookup(listSafetyCopies, latestCopy).value;
  return (
    <RowGroup title={t('restore.onPhone')}>
      <ActionRow
        icon="file-restore-outline"
        title={t('restore.fromFile')}
        subtitle={t('restore.fromFileLine')}
        onPress={restoring.fromFile}
      />
      {copies?.map(copy => (
        <ActionRow
          key={copy.id}
          icon="shield-check-outline"
          title={t('restore.safetyCopy')}
          subtitle={dotted(
            words.momentOf(copy.createdAt),
            t('counts.records', {count: copy.recordCount}),
          )}
          onPress={() => restoring.from({from: 'safetyCopy', copy})}
        />
      ))}
    </RowGroup>
  );
};

export default LocalSources;
