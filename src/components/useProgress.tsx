import {useEffect, useEffectEvent, useState} from 'react';
import {ActivityIndicator} from 'react-native';
import {pause} from '../services/pacing';
import {useTheme} from '../theme/ThemeContext';
import Dialog from './Dialog';
import {usePresent} from './dialogs';
import {Progress, ProgressFilledTrack} from './gluestack';

export type Job<Result> = (
  onProgress: (done: number) => void,
) => Promise<Result>;

/** Two frames, so that the dialog is drawn before a parse holds the thread. */
const DRAW_MS = 34;

const ProgressDialog = ({title, job}: {title: string; job: Job<void>}) => {
  const {colors} = useTheme();
  const [percent, setPercent] = useState(0);
  // In steps of five, because each redraw takes time from the job.
  const begin = useEffectEvent(() =>
    job(done => setPercent(Math.round(done * 20) * 5)),
  );
  useEffect(() => {
    pause(DRAW_MS).then(() => begin());
  }, []);

  return (
    <Dialog title={title} onClose={() => {}}>
      {percent > 0 ? (
        <Progress aria-label={title} value={percent}>
          <ProgressFilledTrack />
        </Progress>
      ) : (
        <ActivityIndicator aria-label={title} color={colors.accent} />
      )}
    </Dialog>
  );
};

/** Runs long work behind a dialog that shows its progress and holds other taps off. */
export function useProgress() {
  const present = usePresent();
  return <Result,>(title: string, job: Job<Result>) =>
    new Promise<Result>((resolve, reject) => {
      present(close => (
        <ProgressDialog
          title={title}
          job={onProgress =>
            job(onProgress).finally(close).then(resolve, reject)
          }
        />
      ));
    });
}
