import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Caption} from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import {layout} from '../../components/layout';
import Page from '../../components/Page';
import QuickDowns from '../../components/QuickDowns';
import Sheet from '../../components/Sheet';
import TimeInput from '../../components/TimeInput';
import {useNow} from '../../components/useScreenClock';
import {useWording} from '../../components/wording';
import {BREAK, nextAfter, stillAfter} from '../../domain/activity';
import {
  activitiesSoFar,
  beginCatchUp,
  boundaryOf,
  roomForSlot,
  withSlot,
  withStart,
  type CatchUp,
} from '../../domain/catchUp';
import {planCatchUp} from '../../domain/catchUpSave';
import {msOf, wallTimeOf} from '../../domain/time';
import {suggestShiftTimes} from '../../domain/usualTimes';
import {consult} from '../../store/editing';
import {useAppDispatch, useAppSelector, useLedger} from '../../store/hooks';
import {selectDownMs} from '../../store/selectors';
import {activityIcons} from '../../theme/activityIcons';
import type {Activity} from '../../types/records';
import type {ScreenProps} from '../../types/routes';
import {useForm} from '../entry/useForm';
import {useOpeningValue} from '../entry/useOpeningValue';
import StartDownForm from '../home/StartDownForm';
import SlotForm from './SlotForm';
import SlotList from './SlotList';

const CatchUpScreen = ({route, navigation}: ScreenProps<'CatchUp'>) => {
  const {date, shift, gapStart} = route.params;
  const {t} = useTranslation();
  const words = useWording();
  const dispatch = useAppDispatch();
  const ledger = useLedger();
  const downMs = useAppSelector(selectDownMs);
  const now = useNow();
  const form = useForm(
    useOpeningValue((): CatchUp =>
      shift
        ? beginCatchUp(ledger, shift, gapStart, downMs)
        : {start: suggestShiftTimes(ledger, date, now).start, slots: []},
    ),
  );
  const {draft, setDraft} = form;
  const [sheet, setSheet] = useState<'table' | 'slot' | null>(null);
  const [slotIndex, setSlotIndex] = useState(0);

  const soFar = activitiesSoFar(ledger, draft);
  const still = stillAfter(soFar);
  const next = nextAfter(soFar);
  const isFull = roomForSlot(ledger, draft, downMs, now) === 0;

  // From the latest draft, so that taps faster than the screen redraws all count.
  const add = (choose: (activities: Activity[]) => Activity | null) => {
    setSheet(null);
    setDraft(latest => {
      const activity = choose(activitiesSoFar(ledger, latest));
      return activity
        ? withSlot(latest, {
            activity,
            ms: roomForSlot(ledger, latest, downMs, now),
          })
        : latest;
    });
  };

  const handleOpenSlot = (index: number) => {
    setSlotIndex(index);
    setSheet('slot');
  };

  const handleSlotDone = (changed: CatchUp) => {
    setDraft(changed);
    setSheet(null);
  };

  const handleSave = form.submit(async () => {
    const plan = await dispatch(
      consult((loaded, moment) => planCatchUp(loaded, draft, moment)),
    );
    if (plan.faults.length > 0) {
      return form.refuse(plan.faults);
    }
    form.finish(plan.change, 'caughtUp');
    return shift
      ? navigation.goBack()
      : navigation.popTo('DayDetail', {date: plan.date});
  });

  const footer = (
    <>
      <QuickDowns
        still={still}
        next={next}
        disabled={isFull}
        idPrefix="slot"
        onStill={() => add(stillAfter)}
        onNext={() => (next ? add(nextAfter) : setSheet('table'))}
      />
      <View style={layout.pair}>
        <Button
          live
          look="outline"
          label={t('catchUp.anotherTable')}
          disabled={isFull}
          onPress={() => setSheet('table')}
        />
        <Button
          live
          tone="break"
          icon={activityIcons.break}
          label={t('types.break')}
          disabled={isFull}
          onPress={() => add(() => BREAK)}
        />
      </View>
      <Button
        tone="success"
        icon="check"
        label={t('common.save')}
        disabled={draft.slots.length === 0}
        onPress={handleSave}
      />
    </>
  );

  return (
    <>
      <Page
        ref={form.page}
        footer={footer}
        onContentSizeChange={() =>
          form.page.current?.scrollToEnd({animated: false})
        }>
        {!shift && (
          <Card>
            <Caption>{t('catchUp.startLine')}</Caption>
            <TimeInput
              label={t('fields.start')}
              value={wallTimeOf(draft.start)}
              onChange={picked => setDraft(withStart(draft, picked))}
            />
          </Card>
        )}
        <SlotList
          draft={draft}
          now={now}
          faults={form.faults}
          onOpen={handleOpenSlot}
        />
        <Caption style={layout.centred}>
          {isFull
            ? t('catchUp.full')
            : t('catchUp.hint', {
                length: words.minutes(downMs),
                time: words.timeOf(boundaryOf(draft, draft.slots.length)),
              })}
        </Caption>
      </Page>
      <Sheet
        title={t('catchUp.anotherTable')}
        isOpen={sheet === 'table'}
        onClose={() => setSheet(null)}>
        <StartDownForm
          still={still}
          at={msOf(draft.start)}
          onConfirm={activity => add(() => activity)}
        />
      </Sheet>
      <Sheet
        title={t('catchUp.change')}
        isOpen={sheet === 'slot'}
        onClose={() => setSheet(null)}>
        <SlotForm opening={draft} index={slotIndex} onDone={handleSlotDone} />
      </Sheet>
    </>
  );
};

export default CatchUpScreen;
