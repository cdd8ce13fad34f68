import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {showToast} from '../components/Toasts';
import {useClockValue} from '../components/useClockValue';
import {useOnForeground} from '../components/useOnForeground';
import {MINUTE} from '../domain/time';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {undoExpired} from '../store/undoSlice';
import {resumeWork, selectIsBehind} from '../store/upkeep';

const RETRY_MS = 15_000;
/** Long enough to reach the next table, and gone before the next push. */
const UNDO_MS = 2 * MINUTE;
const BACKUP_TOASTS = {
  done: 'success',
  queued: 'info',
  full: 'error',
  refused: 'error',
} as const;

function useRetries() {
  const dispatch = useAppDispatch();
  const isBehind = useAppSelector(selectIsBehind);
  useOnForeground(() => dispatch(resumeWork()));
  useEffect(() => {
    if (isBehind) {
      const timer = setInterval(() => dispatch(resumeWork()), RETRY_MS);
      return () => clearInterval(timer);
    }
  }, [dispatch, isBehind]);
}

function useUndoLifetime() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const undo = useAppSelector(state => state.undo);
  const hasExpired = useClockValue(
    now => !!undo && Math.abs(now - undo.at) > UNDO_MS,
    !!undo,
  );
  useEffect(() => {
    if (hasExpired) {
      dispatch(undoExpired());
    } else if (undo) {
      AccessibilityInfo.announceForAccessibility(t(`deeds.${undo.deed}`));
    }
  }, [dispatch, hasExpired, t, undo]);
}

function useStatusToasts() {
  const {t} = useTranslation();
  const foundDamage = useAppSelector(state => state.status.foundDamage);
  const backupOutcome = useAppSelector(state => state.status.backupOutcome);
  useEffect(() => {
    if (foundDamage) {
      showToast('error', t('storage.damaged'));
    }
  }, [foundDamage, t]);
  useEffect(() => {
    if (backupOutcome) {
      showToast(BACKUP_TOASTS[backupOutcome], t(`cloud.${backupOutcome}`));
    }
  }, [backupOutcome, t]);
}

/** What goes on whichever screen is in front. It draws nothing, so its updates redraw nothing. */
const Upkeep = () => {
  useRetries();
  useUndoLifetime();
  useStatusToasts();
  return null;
};

export default Upkeep;
