import {useEffect, useEffectEvent} from 'react';
import {AppState} from 'react-native';

export function useOnForeground(react: () => void) {
  const onForeground = useEffectEvent(react);
  useEffect(() => {
    const listener = AppState.addEventListener('change', state => {
      if (state === 'active') {
        onForeground();
      }
    });
    return () => listener.remove();
  }, []);
}
