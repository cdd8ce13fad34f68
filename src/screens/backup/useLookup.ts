import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useAppDispatch} from '../../store/hooks';
import type {Thunk} from '../../store/state';

const REFRESH_MS = 3000;

/**
 * Asks again and again while the screen is in view: iCloud signs out, and lists
 * a new phone's backups, at a time of its own. Empty until the first answer.
 */
export function useLookup<Value>(
  lookUp: () => Thunk<Promise<Value>>,
  version?: unknown,
) {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const [answer, setAnswer] = useState<{value?: Value; error?: unknown}>({});

  useEffect(() => {
    let isWanted = isFocused;
    let timer: ReturnType<typeof setTimeout> | undefined;
    async function refresh() {
      const latest = await dispatch(lookUp()).then(
        value => ({value}),
        (error: unknown) => ({error}),
      );
      if (isWanted) {
        setAnswer(latest);
        timer = setTimeout(refresh, REFRESH_MS);
      }
    }
    if (isWanted) {
      refresh();
    }
    return () => {
      isWanted = false;
      clearTimeout(timer);
    };
  }, [dispatch, isFocused, lookUp, version]);

  return answer;
}
