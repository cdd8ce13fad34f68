import {useNavigation, usePreventRemove} from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, type ScrollView} from 'react-native';
import {useAsk} from '../../components/dialogs';
import {hideToast, showToast} from '../../components/Toasts';
import type {Fault} from '../../domain/faults';
import {commit} from '../../store/editing';
import type {Deed} from '../../store/events';
import {useAppDispatch} from '../../store/hooks';
import type {Change} from '../../types/records';

/** What every form does: hold a draft, save it once, and ask before dropping it. */
export function useForm<Draft>(opening: Draft) {
  const {t} = useTranslation();
  const ask = useAsk();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [first] = useState(opening);
  const [draft, setDraft] = useState(opening);
  const [refusal, setRefusal] = useState<{draft: Draft; faults: Fault[]}>();
  const page = useRef<ScrollView>(null);
  const isSaving = useRef(false);
  const isSaved = useRef(false);

  usePreventRemove(!isEqual(draft, first), async ({data}) => {
    const mayLeave =
      isSaved.current ||
      (await ask({
        title: t('form.discardTitle'),
        message: t('form.discardLine'),
        choices: [{label: t('form.discard'), tone: 'danger', answer: true}],
        cancelLabel: t('form.keepEditing'),
      }));
    if (mayLeave) {
      navigation.dispatch(data.action);
    }
  });

  /** Wraps a handler so that a second tap cannot save twice. */
  const submit = (handle: () => Promise<void>) => async () => {
    if (!isSaving.current && !isSaved.current) {
      isSaving.current = true;
      await handle().finally(() => (isSaving.current = false));
    }
  };

  return {
    draft,
    setDraft,
    page,
    edit: (patch: Partial<Draft>) =>
      setDraft(current => ({...current, ...patch})),
    /** Why the last save was refused, until the draft changes. */
    faults: refusal?.draft === draft ? refusal.faults : [],
    refuse(faults: Fault[] = []) {
      setRefusal({draft, faults});
      Keyboard.dismiss();
      // The times, where the errors stand, come first.
      page.current?.scrollTo({y: 0, animated: false});
      showToast('error', t('form.notSaved'));
    },
    submit,
    remove: (deleteRecord: () => Promise<boolean>) =>
      submit(async () => {
        isSaved.current = await deleteRecord();
        if (isSaved.current) {
          navigation.goBack();
        }
      }),
    finish(change: Change, deed: Deed) {
      isSaved.current = true;
      hideToast();
      dispatch(commit(change, deed));
    },
  };
}
