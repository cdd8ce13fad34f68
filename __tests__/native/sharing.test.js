import {Buffer} from 'node:buffer';
import {fileURLToPath} from 'node:url';
import {createSharing} from '../../src/native/files/createSharing';
import {createFileSystem} from '../../test/native/fileSystem';
import {createShareSheet} from '../../test/native/shareSheet';

const MINUTE = 60000;
const csv = {
  name: 'Downbook año #1.csv',
  mimeType: 'text/csv',
  text: '\ufeffTable,Note\r\n12,Peña 🂡\r\n',
};

function setUp(options) {
  const fs = createFileSystem();
  const sheet = createShareSheet(options);
  let now = Date.UTC(2026, 5, 12);
  return {
    fs,
    sheet,
    sharing: createSharing(sheet, fs, {now: () => now}),
    pass: time => (now += time),
    sharedBytes: index => fs.files.get(fileURLToPath(sheet.shared[index].url)),
  };
}

test('shares a UTF-8 file from the caches folder, under its own name', async () => {
  const {sharing, sheet, sharedBytes} = setUp();

  expect(await sharing.file(csv)).toBe(true);

  expect(sheet.shared).toEqual([{url: expect.any(String), type: 'text/csv'}]);
  expect(fileURLToPath(sheet.shared[0].url)).toMatch(
    /^\/Downbook app\/Caches\/.*\/Downbook año #1\.csv$/,
  );
  expect(sharedBytes(0)).toEqual(Buffer.from(csv.text));
  expect([...sharedBytes(0).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test('shares text with its title as the subject', async () => {
  const {sharing, sheet} = setUp();

  expect(await sharing.text({title: 'June 12', text: '15 downs'})).toBe(true);

  expect(sheet.shared).toEqual([
    {title: 'June 12', subject: 'June 12', message: '15 downs'},
  ]);
});

test('cancelling is no error', async () => {
  const {sharing} = setUp({cancels: true});

  expect(await sharing.file(csv)).toBe(false);
  expect(await sharing.text({title: 'June 12', text: '15 downs'})).toBe(false);
});

test('leaves a file that another app may still be reading', async () => {
  const {sharing, pass, sharedBytes} = setUp();
  await sharing.file(csv);
  pass(MINUTE);

  await sharing.file({...csv, text: 'later'});

  expect(String(sharedBytes(0))).toBe(csv.text);
  expect(String(sharedBytes(1))).toBe('later');
});

test.each([61, -61])('clears a file once %i minutes pass', async minutes => {
  const {sharing, pass, sharedBytes} = setUp();
  await sharing.file(csv);
  pass(minutes * MINUTE);

  await sharing.file(csv);

  expect(sharedBytes(0)).toBeUndefined();
  expect(sharedBytes(1)).toBeDefined();
});

test('an old file that will not go does not stop a share', async () => {
  const {sharing, fs, pass} = setUp();
  await sharing.file(csv);
  pass(61 * MINUTE);
  fs.unlink = () => Promise.reject(new Error('EACCES'));

  expect(await sharing.file(csv)).toBe(true);
});

test('a failed write rejects, and opens no sheet', async () => {
  const {sharing, fs, sheet} = setUp();
  fs.writeFile = () => Promise.reject(new Error('ENOSPC'));

  await expect(sharing.file(csv)).rejects.toThrow('ENOSPC');
  expect(sheet.shared).toEqual([]);
});

test('a text over 50,000 characters is shared as a file', async () => {
  const {sharing, sheet, sharedBytes} = setUp();
  const text = 'x'.repeat(50_001);
  await sharing.text({title: 'Downbook record', text});

  expect(sheet.shared).toEqual([{url: expect.any(String), type: 'text/plain'}]);
  expect(sharedBytes(0).toString()).toBe(text);
});
