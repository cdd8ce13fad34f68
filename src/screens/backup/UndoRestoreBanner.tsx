import {useTranslation} from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import {useAnnouncement} from '../../components/Remark';
import {showToast} from '../../components/Toasts';
import {useAppDispatch} from '../../store/hooks';
import {undoRestore} from '../../store/restoring';
import {useAttempt} from './useAttempt';

const UndoRestoreBanner = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  useAnnouncement(t('restore.done'));

  const handleUndo = () =>
    attempt('restore', async () => {
      await dispatch(undoRestore());
      showToast('success', t('restore.undone'));
    });

  return (
    <Banner icon="check" text={t('restore.done')}>
      <Button
        look="plain"
        icon="undo"
        label={t('common.undo')}
        onPress={handleUndo}
      />
    </Banner>
  );
};

export default UndoRestoreBanner;
