import {useEffect, useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import LocaleProvider from './src/components/LocaleProvider';
import Shell from './src/navigation/Shell';
import {ServicesContext} from './src/services/ServicesContext';
import {createStore} from './src/store/createStore';
import {resumeWork} from './src/store/upkeep';
import type {Services} from './src/types/services';

const App = ({services}: {services: Services}) => {
  const [store] = useState(() => createStore(services));
  useEffect(() => {
    store.dispatch(resumeWork());
  }, [store]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <Provider store={store}>
            <LocaleProvider>
              <Shell />
            </LocaleProvider>
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
