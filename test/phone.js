import {setImmediate as nextTurn} from 'node:timers/promises';
import {deleteEntry} from '../src/domain/entryEdit';
import {createStore} from '../src/store/createStore';
import {commit} from '../src/store/editing';
import {shareJson} from '../src/store/exporting';
import {logLive} from '../src/store/logging';
import {openRestoreSource} from '../src/store/restoreSources';
import {restore} from '../src/store/restoring';
import {selectSettings} from '../src/store/settingsSlice';
import {resumeWork} from '../src/store/upkeep';
import {recordsIn} from './ledgers';
import {createMemoryStorage} from './memoryStorage';
import {storedValues} from './records';
import {createStandIns, pickedFile} from './standIns';

/** Lets every write that is under way finish. */
export const idle = () => nextTurn();

export const fromFile = content => ({from: 'file', file: pickedFile(content)});

export const storageWith = (records, settings) =>
  createMemoryStorage(storedValues(records, settings));

/** The real store on stand-ins, driven as the screens drive it. Nothing is read yet. */
export function createPhone(overrides) {
  const services = createStandIns(overrides);
  const {dispatch, getState} = createStore(services);
  return {
    ...services,
    dispatch,
    getState,
    ledger: () => getState().ledger,
    records: () => recordsIn(getState().ledger),
    settings: () => selectSettings(getState()),
    status: () => getState().status,

    async resume() {
      await dispatch(resumeWork());
      await idle();
    },

    /** Each tap is `[time, action, answers]`. */
    async log(...taps) {
      for (const [time, action, answers] of taps) {
        services.clock.set(time);
        dispatch(logLive(action, answers));
        await idle();
      }
    },

    async deleteEntry(entry) {
      dispatch(
        commit(deleteEntry(entry, services.clock.now()), 'entryDeleted'),
      );
      await idle();
    },

    async exportAll() {
      await dispatch(shareJson());
      return services.share.files.at(-1).text;
    },

    async restore(source, mode) {
      await dispatch(restore(await dispatch(openRestoreSource(source)), mode));
      await idle();
    },

    /** Kills the app: the next launch gets what is on disk now, and no fault. */
    restart: (faults = {}) =>
      launch({
        ...services,
        storage: Object.assign(
          createMemoryStorage(Object.fromEntries(services.storage.values)),
          faults,
        ),
      }),
  };
}

export async function launch(overrides) {
  const phone = createPhone(overrides);
  await phone.resume();
  return phone;
}

export const launchWith = (records, settings) =>
  launch({storage: storageWith(records, settings)});

/** A fault for `launchFaulty` and `restart`. */
export const cannotRead = pattern => ({
  failsWhen: ({method, keys}) => method === 'getItem' && pattern.test(keys[0]),
});

export const launchFaulty = (faults, records, settings) =>
  launch({storage: Object.assign(storageWith(records, settings), faults)});
