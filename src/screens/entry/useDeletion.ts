import {useTranslation} from 'react-i18next';
import {useAsk} from '../../components/dialogs';
import {useWording} from '../../components/wording';
import {entriesOf} from '../../domain/days';
import {deleteEntry} from '../../domain/entryEdit';
import {deletePayCheck} from '../../domain/payCheck';
import {deleteShift} from '../../domain/shiftEdit';
import {commit, consult} from '../../store/editing';
import type {Deed} from '../../store/events';
import {useAppDispatch, useStateReader} from '../../store/hooks';
import type {Change, Entry, Ledger, PayCheck, Shift} from '../../types/records';

/** Each deletes its record if the dealer confirms, and resolves with whether it did. */
export function useDeletion() {
  const {t} = useTranslation();
  const words = useWording();
  const ask = useAsk();
  const dispatch = useAppDispatch();
  const getState = useStateReader();

  async function confirm(
    deed: Deed,
    title: string,
    message: string,
    plan: (ledger: Ledger, now: number) => Change,
  ) {
    const isSure = await ask({
      title,
      message,
      choices: [{label: t('common.delete'), tone: 'danger', answer: true}],
    });
    if (isSure) {
      dispatch(
        commit(
          await dispatch(consult((ledger, {now}) => plan(ledger, now))),
          deed,
        ),
      );
    }
    return isSure === true;
  }

  return {
    ofEntry: (entry: Entry) =>
      confirm(
        'entryDeleted',
        t('entry.deleteTitle'),
        words.nameOf(entry),
        (_, now) => deleteEntry(entry, now),
      ),
    ofShift: (shift: Shift) =>
      confirm(
        'shiftDeleted',
        t('shift.deleteTitle', {
          count: entriesOf(getState().ledger, shift).length,
        }),
        words.nameOf(shift),
        (ledger, now) => deleteShift(ledger, shift, now),
      ),
    ofPayCheck: (check: PayCheck) =>
      confirm(
        'payCheckDeleted',
        t('pay.deleteTitle'),
        t('pay.deleteLine'),
        (_, now) => deletePayCheck(check, now),
      ),
  };
}
