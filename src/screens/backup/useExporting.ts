import type {PayScope} from '../../domain/payCheck';
import type {CsvSheet} from '../../services/csv';
import {useServices} from '../../services/ServicesContext';
import {consult} from '../../store/editing';
import {shareCsv, shareJson} from '../../store/exporting';
import {useAppDispatch} from '../../store/hooks';
import type {DateRange} from '../../types/records';
import {statementOf} from '../totals/statement';
import {useVoice} from '../totals/useVoice';
import {useAttempt} from './useAttempt';

/** The three forms in which records leave through the share sheet. */
export function useExporting() {
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const voice = useVoice();
  const {share} = useServices();
  return {
    json: (range?: DateRange) =>
      attempt('export', () => dispatch(shareJson(range))),
    csv: (sheet: CsvSheet, scope?: PayScope) =>
      attempt('export', onProgress => {
        const style = {
          decimalMark: voice.words.decimalMark(),
          moneyDecimals: voice.money.decimals,
        };
        return dispatch(shareCsv(sheet, scope, style, onProgress));
      }),
    statement: (scope: PayScope) =>
      attempt('export', async () =>
        share.text(
          await dispatch(
            consult((ledger, {now}) => statementOf(ledger, scope, now, voice)),
          ),
        ),
      ),
  };
}
