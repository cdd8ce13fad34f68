import {configureStore} from '@reduxjs/toolkit';
import {indexMonth} from '../domain/days';
import {createCloudBackups} from '../services/CloudBackups';
import {createQueue} from '../services/pacing';
import {createRecordStorage} from '../services/storage/RecordStorage';
import {createSafetyCopies} from '../services/storage/SafetyCopies';
import type {Services} from '../types/services';
import {valuesRead} from './events';
import {reducer, type ThunkServices} from './state';
import {createListeners} from './upkeep';

export function createStore(services: Services) {
  const extraArgument: ThunkServices = {
    ...services,
    records: createRecordStorage(services, {
      current: () => store.getState(),
      take(read) {
        // Month by month, so that no tap or screen has to do them all at once.
        Object.values(read.ledger).forEach(indexMonth);
        store.dispatch(valuesRead(read));
      },
    }),
    safetyCopies: createSafetyCopies(services),
    cloud: services.backupStore && createCloudBackups(services.backupStore),
    inTurn: createQueue(),
  };
  const store = configureStore({
    reducer,
    devTools: false,
    middleware: getDefault =>
      getDefault({
        thunk: {extraArgument},
        // Both would walk every record after every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createListeners()),
  });
  return store;
}
