import type {PropsWithChildren} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {StatusBar} from 'react-native';
import {DialogHost} from '../components/dialogs';
import {LayerHost} from '../components/Layer';
import Toasts from '../components/Toasts';
import NewerFormatScreen from '../screens/recovery/NewerFormatScreen';
import RecoveryScreen from '../screens/recovery/RecoveryScreen';
import SaveFailureBar from '../screens/recovery/SaveFailureBar';
import {useAppSelector} from '../store/hooks';
import {selectSettings} from '../store/settingsSlice';
import {ThemeContext} from '../theme/ThemeContext';
import ScreenStack from './ScreenStack';
import Upkeep from './Upkeep';

const Stage = ({children}: PropsWithChildren) => (
  <LayerHost>
    <DialogHost>
      <SaveFailureBar>{children}</SaveFailureBar>
    </DialogHost>
  </LayerHost>
);

// On a stage of its own, since it may be a sheet or a dialog that threw.
const Recovery = (props: FallbackProps) => (
  <Stage>
    <RecoveryScreen {...props} />
  </Stage>
);

/** The screens in the dealer's theme, with what stands above and behind them. */
const Shell = () => {
  const theme = useAppSelector(state => selectSettings(state).theme);
  const isLaunching = useAppSelector(
    state => state.status.phase === 'launching',
  );
  const isTooOld = useAppSelector(
    state => state.status.phase === 'newerFormat',
  );

  // The launch screen's colour shows until the theme is known.
  if (isLaunching) {
    return null;
  }

  return (
    <ThemeContext value={theme}>
      <StatusBar
        barStyle={theme === 'tournament' ? 'light-content' : 'dark-content'}
      />
      <ErrorBoundary FallbackComponent={Recovery}>
        <Stage>{isTooOld ? <NewerFormatScreen /> : <ScreenStack />}</Stage>
      </ErrorBoundary>
      <Toasts />
      <Upkeep />
    </ThemeContext>
  );
};

export default Shell;
