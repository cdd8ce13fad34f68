import {useState} from 'react';
import {HOUR, MINUTE} from '../src/domain/time';
import {createStore} from '../src/store/createStore';
import {openRestoreSource} from '../src/store/restoreSources';
import {restore} from '../src/store/restoring';
import {resumeWork} from '../src/store/upkeep';
import {sampleFile, SHIFTS_A_YEAR} from './sampleData';
import {CLOUD_STATES, knobs, turnKnobs} from './standIns/knobs';
import {services, storage} from './standIns/services';

const SAMPLES = {
  'A week': 5,
  'A year': SHIFTS_A_YEAR,
  'Ten years': 10 * SHIFTS_A_YEAR,
};
const CLOCK_STEPS = {
  '−1 h': -HOUR,
  '+5 min': 5 * MINUTE,
  '+30 min': 30 * MINUTE,
  '+4 h': 4 * HOUR,
  '+1 day': 24 * HOUR,
};

/** By the app's own restore, so what was there stays as a safety copy. */
async function loadSample(shifts: number) {
  const {dispatch} = createStore(services);
  const text = JSON.stringify(
    sampleFile({shifts, seed: 1, now: services.clock.now()}),
  );
  await dispatch(resumeWork());
  const offer = await dispatch(
    openRestoreSource({
      from: 'file',
      file: {size: text.length, read: async () => text},
    }),
  );
  await dispatch(restore(offer, 'replace'));
}

async function reinstall() {
  await storage.clear();
  turnKnobs({installation: knobs.installation + 1});
}

const Panel = ({stopApp}: {stopApp(): void}) => {
  const [isBusy, setIsBusy] = useState(false);

  const restartAfter = async (job: () => Promise<void> | void) => {
    setIsBusy(true);
    stopApp();
    await job();
    location.reload();
  };

  return (
    <>
      <h1>Downbook preview</h1>
      <fieldset disabled={isBusy}>
        <legend>Load sample data</legend>
        {Object.entries(SAMPLES).map(([label, shifts]) => (
          <button
            key={label}
            onClick={() => restartAfter(() => loadSample(shifts))}>
            {label}
          </button>
        ))}
      </fieldset>
      <fieldset>
        <legend>Move the clock</legend>
        {Object.entries(CLOCK_STEPS).map(([label, ms]) => (
          <button
            key={label}
            onClick={() => turnKnobs({clockShift: knobs.clockShift + ms})}>
            {label}
          </button>
        ))}
        <button onClick={() => turnKnobs({clockShift: 0})}>Real time</button>
      </fieldset>
      <fieldset>
        <legend>iCloud stand-in</legend>
        <select
          aria-label="iCloud state"
          defaultValue={knobs.cloud}
          onChange={({target}) =>
            turnKnobs({cloud: CLOUD_STATES[target.selectedIndex]})
          }>
          {CLOUD_STATES.map(state => (
            <option key={state}>{state}</option>
          ))}
        </select>
        <button
          onClick={() =>
            restartAfter(() => turnKnobs({hasCloud: !knobs.hasCloud}))
          }>
          {knobs.hasCloud ? 'Act as Android' : 'Act as iPhone'}
        </button>
      </fieldset>
      <fieldset disabled={isBusy}>
        <legend>Wipe all but iCloud</legend>
        <button onClick={() => restartAfter(reinstall)}>Reinstall</button>
      </fieldset>
    </>
  );
};

export default Panel;
