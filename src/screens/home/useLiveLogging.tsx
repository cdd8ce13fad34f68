import {useTranslation} from 'react-i18next';
import {useAsk, usePresent} from '../../components/dialogs';
import {useWording} from '../../components/wording';
import type {Answers, LiveAction, Question} from '../../domain/live';
import {useAppDispatch} from '../../store/hooks';
import {logLive} from '../../store/logging';
import type {Instant} from '../../types/records';
import RealEndDialog from './RealEndDialog';

/** Logs a tap, after any questions that it raises. False if the dealer backs out. */
export function useLiveLogging() {
  const {t} = useTranslation();
  const words = useWording();
  const dispatch = useAppDispatch();
  const ask = useAsk();
  const present = usePresent();

  async function put(question: Question): Promise<Answers | undefined> {
    if (question.about === 'endRunning') {
      return ask<Answers>({
        title: t(`endRunning.${question.entry.kind}`),
        message: words.nameOf(question.entry),
        choices: [{label: t('endRunning.confirm'), answer: {endRunning: true}}],
      });
    }
    const end = await present<Instant>(close => (
      <RealEndDialog forgotten={question.forgotten} onClose={close} />
    ));
    return end ? {[question.about]: end} : undefined;
  }

  return async function perform(
    action: LiveAction,
    answers: Answers = {},
  ): Promise<boolean> {
    const question = dispatch(logLive(action, answers));
    if (!question) {
      return true;
    }
    const answer = await put(question);
    return answer ? perform(action, {...answers, ...answer}) : false;
  };
}
