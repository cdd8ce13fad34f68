import {useLayoutEffect} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DeleteButton from '../../components/DeleteButton';
import EventField from '../../components/EventField';
import LabelField from '../../components/LabelField';
import Page from '../../components/Page';
import TextField from '../../components/TextField';
import {logOf} from '../../domain/days';
import {MAX_SHIFT_NOTE} from '../../domain/limits';
import {planShift, type ShiftDraft} from '../../domain/shiftEdit';
import {shiftBefore} from '../../domain/suggestions';
import {msOf} from '../../domain/time';
import {totalsOf} from '../../domain/totals';
import {suggestShiftTimes} from '../../domain/usualTimes';
import {consult} from '../../store/editing';
import {useAppDispatch} from '../../store/hooks';
import type {ScreenProps} from '../../types/routes';
import SpanFields from './SpanFields';
import {useDeletion} from './useDeletion';
import {useForm} from './useForm';
import {useLabelChips, useOpeningValue} from './useOpeningValue';

const ShiftEditScreen = ({route, navigation}: ScreenProps<'ShiftEdit'>) => {
  const {date, shift} = route.params;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const deletion = useDeletion();
  const chips = useLabelChips();
  const events = useOpeningValue((ledger, now) => {
    const log = shift && logOf(ledger, shift);
    return log ? totalsOf([log], now).downsByEvent : [];
  });
  const form = useForm(
    useOpeningValue((ledger, now): ShiftDraft => {
      const {start, end} = shift
        ? {start: shift.clockIn, end: shift.clockOut}
        : suggestShiftTimes(ledger, date, now);
      return {
        start: {instant: start},
        end: end === null ? null : {instant: end},
        note: shift?.note ?? '',
        venue: (shift ?? shiftBefore(ledger, msOf(start)))?.venue ?? '',
      };
    }),
  );
  const {draft, edit} = form;
  const hasSeveralEvents = events.length > 1 && draft.event === undefined;

  useLayoutEffect(() => {
    if (!shift) {
      navigation.setOptions({title: t('shift.add')});
    }
  }, [shift, navigation, t]);

  const handleSave = form.submit(async () => {
    const plan = await dispatch(
      consult((ledger, moment) => planShift(ledger, shift, draft, moment)),
    );
    if (plan.faults.length > 0) {
      return form.refuse(plan.faults);
    }
    form.finish(plan.change, 'shiftSaved');
    navigation.popTo('DayDetail', {date: plan.date});
  });

  return (
    <Page
      ref={form.page}
      footer={<Button label={t('common.save')} onPress={handleSave} />}>
      <Card>
        <SpanFields
          of="shift"
          times={draft}
          faults={form.faults}
          onChange={edit}
        />
      </Card>
      <Card>
        <LabelField
          label={t('fields.venue')}
          value={draft.venue}
          suggestions={chips.venues}
          onChangeText={venue => edit({venue})}
        />
        {events.length > 0 && (
          <EventField
            label={t('shift.eventForAll')}
            placeholder={
              hasSeveralEvents ? t('shift.severalEvents') : undefined
            }
            value={
              hasSeveralEvents ? '' : (draft.event ?? events[0]?.event ?? '')
            }
            suggestions={chips.events}
            onChangeText={event => edit({event})}
          />
        )}
        <TextField
          multiline
          label={t('fields.note')}
          maxLength={MAX_SHIFT_NOTE}
          value={draft.note}
          onChangeText={note => edit({note})}
        />
      </Card>
      {shift && (
        <DeleteButton
          label={t('shift.delete')}
          onPress={form.remove(() => deletion.ofShift(shift))}
        />
      )}
    </Page>
  );
};

export default ShiftEditScreen;
