import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import RowGroup, {ActionRow} from '../../components/RowGroup';
import {dotted, useWording} from '../../components/wording';
import {logsIn} from '../../domain/days';
import {
  checkPay,
  payCheckFor,
  savedPayChecks,
  type PayScope,
} from '../../domain/payCheck';
import {daysInScope} from '../../domain/scope';
import {useLedger} from '../../store/hooks';
import type {PayCheck} from '../../types/records';
import type {Navigation} from '../../types/routes';
import {earnedText, verdictsOf} from '../paycheck/payWording';
import {useVoice} from './useVoice';

const AT_A_TIME = 5;

function useOutcome(now: number) {
  const voice = useVoice();
  const ledger = useLedger();
  return (check: PayCheck) => {
    const result = checkPay(logsIn(daysInScope(ledger, check)), check, now);
    return dotted(earnedText(result, voice), ...verdictsOf(result, voice));
  };
}

export const PayCheckRow = ({scope, now}: {scope: PayScope; now: number}) => {
  const {t} = useTranslation();
  const {navigate} = useNavigation<Navigation>();
  const outcomeOf = useOutcome(now);
  const saved = payCheckFor(useLedger(), scope);
  return (
    <ListRow
      icon="cash-check"
      tone="success"
      title={t('titles.PayCheck')}
      figures={saved ? outcomeOf(saved) : t('pay.invite')}
      onPress={() => navigate('PayCheck', scope)}
    />
  );
};

export const SavedPayChecks = ({now}: {now: number}) => {
  const {t} = useTranslation();
  const words = useWording();
  const {navigate} = useNavigation<Navigation>();
  const outcomeOf = useOutcome(now);
  const checks = savedPayChecks(useLedger());
  const [shown, setShown] = useState(AT_A_TIME);

  if (checks.length === 0) {
    return null;
  }

  return (
    <RowGroup title={t('pay.saved')}>
      {checks.slice(0, shown).map(check => (
        <ActionRow
          key={check.id}
          icon="receipt-text-outline"
          title={dotted(words.range(check), check.venue)}
          subtitle={outcomeOf(check)}
          onPress={() =>
            navigate('PayCheck', {
              from: check.from,
              to: check.to,
              venue: check.venue,
            })
          }
        />
      ))}
      {checks.length > shown && (
        <Button
          look="plain"
          label={t('common.more')}
          onPress={() => setShown(shown * 3)}
        />
      )}
    </RowGroup>
  );
};
