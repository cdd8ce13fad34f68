import {backUp} from '../../src/store/backingUp';
import {undo} from '../../src/store/editing';
import {fromFile, launchWith} from '../../test/phone';
import {aDown, aFile, aShift, MINUTE, stamp} from '../../test/records';

const shift = aShift('09:00', '10:00');
const down = aDown(shift, '09:00', '09:30');
const newerFile = aFile([shift, {...down, updatedAt: stamp('13:00')}]);

test.each([
  ['Undo', phone => phone.dispatch(undo())],
  ['Merge', phone => phone.restore(fromFile(newerFile), 'merge')],
])(
  'a purged entry undeleted by %s can be merged again after a Replace',
  async (_, undeleteEntry) => {
    const phone = await launchWith([shift, down]);
    await phone.deleteEntry(down);
    phone.clock.advance(MINUTE);
    await phone.dispatch(backUp());
    await undeleteEntry(phone);

    await phone.restore(fromFile(aFile([])), 'replace');
    await phone.restore(fromFile(aFile([shift, down])), 'merge');

    expect(phone.records()).toEqual([shift, down]);
  },
);
