import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Caption} from '../../components/AppText';
import Button from '../../components/Button';
import Chips from '../../components/Chips';
import {useTapGuard} from '../../components/useTapGuard';
import {dotted, useWording} from '../../components/wording';
import {isShift, startOf} from '../../domain/spans';
import {earlierStarts} from '../../domain/tappedLate';
import type {Today} from '../../domain/today';
import {useServices} from '../../services/ServicesContext';
import {commit} from '../../store/editing';
import {useAppDispatch, useLedger} from '../../store/hooks';
import type {Change} from '../../types/records';

const TappedLateForm = ({today, onDone}: {today: Today; onDone(): void}) => {
  const {t} = useTranslation();
  const words = useWording();
  const dispatch = useAppDispatch();
  const ledger = useLedger();
  const {clock} = useServices();
  const once = useTapGuard();
  const [chosen, setChosen] = useState(0);
  const running = [today.openEntry, today.openShift].flatMap(
    record => record ?? [],
  );
  const record = running[chosen];

  const handleMove = (change: Change) =>
    once('move', () => {
      dispatch(commit(change, 'startMoved'));
      onDone();
    });

  if (!record) {
    return null;
  }

  return (
    <>
      {running.length > 1 && (
        <Chips
          label={t('late.what')}
          options={running.map((each, value) => ({
            value,
            label: isShift(each) ? t('shift.name') : words.titleOf(each),
          }))}
          selected={chosen}
          onSelect={setChosen}
        />
      )}
      <Caption>
        {t(isShift(record) ? 'late.shiftLine' : 'late.entryLine', {
          time: words.timeOf(startOf(record)),
        })}
      </Caption>
      {earlierStarts(ledger, record, clock.now()).map(
        ({step, start, change}) => (
          <Button
            key={step}
            look="outline"
            label={dotted(
              step === 'halfHour'
                ? t('late.halfHour')
                : t('late.earlier', {minutes: step}),
              words.timeOf(start),
            )}
            disabled={!change}
            onPress={change && handleMove(change)}
          />
        ),
      )}
    </>
  );
};

export default TappedLateForm;
