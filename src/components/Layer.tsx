import {
  createContext,
  useContext,
  useLayoutEffect,
  useReducer,
  type PropsWithChildren,
} from 'react';
import {View} from 'react-native';
import {gluestackConfig} from '../theme/gluestackConfig';
import {useTheme} from '../theme/ThemeContext';
import {AlertDialog, GluestackUIProvider} from './gluestack';
import {layout} from './layout';

const CountLayers = createContext<(change: 1 | -1) => void>(() => {});

/** Draws sheets and dialogs over the screens, and hides those from screen readers meanwhile. */
export const LayerHost = ({children}: PropsWithChildren) => {
  const [layers, count] = useReducer(
    (total: number, change: number) => total + change,
    0,
  );
  const {scheme, colors} = useTheme();
  return (
    <CountLayers value={count}>
      <GluestackUIProvider config={gluestackConfig} colorMode={scheme}>
        <View
          aria-hidden={layers > 0}
          style={[layout.fill, {backgroundColor: colors.page}]}>
          {children}
        </View>
      </GluestackUIProvider>
    </CountLayers>
  );
};

interface LayerProps {
  /** Android's back button, and Escape. */
  onClose(): void;
  isLeaving?: boolean;
}

const Layer = ({
  onClose,
  isLeaving,
  children,
}: PropsWithChildren<LayerProps>) => {
  const count = useContext(CountLayers);
  useLayoutEffect(() => {
    if (!isLeaving) {
      count(1);
      return () => count(-1);
    }
  }, [count, isLeaving]);

  return (
    <AlertDialog isOpen onClose={onClose} closeOnOverlayClick={false}>
      {children}
    </AlertDialog>
  );
};

export default Layer;
