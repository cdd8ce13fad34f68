import {useTranslation} from 'react-i18next';
import {useAsk} from '../../components/dialogs';
import {useProgress, type Job} from '../../components/useProgress';
import {problemText} from './problemText';

type Task = 'export' | 'read' | 'restore';

/** Runs a task behind its progress. If it fails, says why and resolves with nothing. */
export function useAttempt() {
  const {t} = useTranslation();
  const ask = useAsk();
  const withProgress = useProgress();
  return <Result>(task: Task, job: Job<Result>) =>
    withProgress(t(`tasks.${task}.doing`), job).catch((error: unknown) =>
      ask<never>({
        title: t(`tasks.${task}.failed`),
        message: problemText(error, t) ?? t(`tasks.${task}.why`),
      }),
    );
}
