import {useTranslation} from 'react-i18next';
import {usePresent} from '../../components/dialogs';
import {showToast} from '../../components/Toasts';
import type {RestoreMode} from '../../domain/restore';
import {useServices} from '../../services/ServicesContext';
import {useAppDispatch} from '../../store/hooks';
import {
  openRestoreSource,
  type RestoreSource,
} from '../../store/restoreSources';
import {restore} from '../../store/restoring';
import RestorePreview from './RestorePreview';
import {useAttempt} from './useAttempt';

/** Reads a source, shows what it would change, and restores it if the dealer says so. */
export function useRestoring() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const present = usePresent();
  const {pickFile} = useServices();

  async function from(source: RestoreSource) {
    const offer = await attempt('read', onProgress =>
      dispatch(openRestoreSource(source, onProgress)),
    );
    const mode =
      offer &&
      (await present<RestoreMode>(close => (
        <RestorePreview offer={offer} onClose={close} />
      )));
    if (offer && mode) {
      await attempt('restore', onProgress =>
        dispatch(restore(offer, mode, onProgress)),
      );
    }
  }

  async function fromFile() {
    const file = await pickFile().catch(() =>
      showToast('error', t('tasks.read.why')),
    );
    if (file) {
      await from({from: 'file', file});
    }
  }

  return {from, fromFile};
}
