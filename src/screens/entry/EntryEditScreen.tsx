import {useLayoutEffect} from 'react';
import {useTranslation} from 'react-i18next';
import ActivityFields from '../../components/ActivityFields';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DeleteButton from '../../components/DeleteButton';
import {useAsk} from '../../components/dialogs';
import Page from '../../components/Page';
import TextField from '../../components/TextField';
import {useWording} from '../../components/wording';
import {blankDown, cleanActivity} from '../../domain/activity';
import {
  planEntry,
  type EntryDraft,
  type Placement,
} from '../../domain/entryEdit';
import {MAX_LENGTH} from '../../domain/limits';
import {carriedEvent} from '../../domain/suggestions';
import {msOf} from '../../domain/time';
import {usualEntryTimes} from '../../domain/usualTimes';
import {consult} from '../../store/editing';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectDownMs} from '../../store/selectors';
import type {ScreenProps} from '../../types/routes';
import SpanFields from './SpanFields';
import {useDeletion} from './useDeletion';
import {useForm} from './useForm';
import {useLabelChips, useOpeningValue} from './useOpeningValue';

const EntryEditScreen = ({route, navigation}: ScreenProps<'EntryEdit'>) => {
  const {date, entry, gap} = route.params;
  const {t} = useTranslation();
  const words = useWording();
  const ask = useAsk();
  const dispatch = useAppDispatch();
  const deletion = useDeletion();
  const chips = useLabelChips();
  const downMs = useAppSelector(selectDownMs);
  const form = useForm(
    useOpeningValue((ledger, now): EntryDraft => {
      const {start, end} =
        entry ?? gap ?? usualEntryTimes(ledger, date, downMs, now);
      return {
        activity: entry
          ? cleanActivity(entry)
          : blankDown(carriedEvent(ledger, msOf(start))),
        start: {instant: start},
        end: end === null ? null : {instant: end},
        note: entry?.note ?? '',
      };
    }),
  );
  const {draft, edit} = form;

  useLayoutEffect(() => {
    if (!entry) {
      navigation.setOptions({title: t('entry.backfill')});
    }
  }, [entry, navigation, t]);

  const choose = (placements: Placement[]) =>
    ask({
      title: t('entry.noShiftTitle'),
      message: t('entry.noShiftLine'),
      choices: placements.map((placement, index) => ({
        label: t(`entry.ways.${placement.way}`, {
          times: placement.shift ? words.timesOf(placement.shift) : '',
        }),
        look: index === 0 ? 'filled' : 'outline',
        answer: placement,
      })),
    });

  const handleSave = form.submit(async () => {
    const {placements, faults} = await dispatch(
      consult((ledger, moment) => planEntry(ledger, entry, draft, moment)),
    );
    if (placements.length === 0) {
      return form.refuse(faults);
    }
    const placement =
      placements.find(({way}) => way === 'within') ??
      (await choose(placements));
    if (placement) {
      form.finish(placement.change, 'entrySaved');
      navigation.popTo('DayDetail', {date: placement.date});
    }
  });

  return (
    <Page
      ref={form.page}
      footer={<Button label={t('common.save')} onPress={handleSave} />}>
      <Card>
        <SpanFields
          of="entry"
          times={draft}
          faults={form.faults}
          onChange={edit}
        />
      </Card>
      <Card>
        <ActivityFields
          activity={draft.activity}
          chips={chips}
          onChange={activity => edit({activity})}
        />
        <TextField
          multiline
          label={t('fields.note')}
          maxLength={MAX_LENGTH.note}
          value={draft.note}
          onChangeText={note => edit({note})}
        />
      </Card>
      {entry && (
        <DeleteButton
          label={t('entry.delete')}
          onPress={form.remove(() => deletion.ofEntry(entry))}
        />
      )}
    </Page>
  );
};

export default EntryEditScreen;
