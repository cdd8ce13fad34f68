import {Buffer} from 'node:buffer';
import {createFilePicker} from '../../src/native/files/createFilePicker';
import {createDocumentPicker} from '../../test/native/documentPicker';
import {createFileSystem} from '../../test/native/fileSystem';

const text = '{"note":"Peña 🂡"}';
const bytes = Buffer.from(text);

function setUp(options) {
  const fs = createFileSystem();
  const picker = createDocumentPicker(fs, {bytes, ...options});
  return {
    fs,
    picker,
    pickFile: createFilePicker(picker, fs),
    leftovers: () => fs.readdir(fs.CachesDirectoryPath),
  };
}

test('knows the size before it copies anything', async () => {
  const {pickFile, picker} = setUp();
  picker.keepLocalCopy = jest.fn();

  expect((await pickFile()).size).toBe(bytes.length);
  expect(picker.keepLocalCopy).not.toHaveBeenCalled();
});

test('reads the text, and clears its copy', async () => {
  const {pickFile, leftovers} = setUp();

  expect(await (await pickFile()).read()).toBe(text);
  expect(await leftovers()).toEqual([]);
});

test('measures a file whose provider gives no size', async () => {
  const {pickFile, leftovers} = setUp({knowsSize: false});

  const file = await pickFile();

  expect(file.size).toBe(bytes.length);
  expect(await leftovers()).toEqual([]);
  expect(await file.read()).toBe(text);
});

test('cancelling gives null', async () => {
  const {pickFile} = setUp({pickError: 'OPERATION_CANCELED'});

  expect(await pickFile()).toBeNull();
});

test('any other failure of the picker rejects', async () => {
  const {pickFile} = setUp({pickError: 'UNABLE_TO_OPEN_FILE_TYPE'});

  await expect(pickFile()).rejects.toThrow('UNABLE_TO_OPEN_FILE_TYPE');
});

test('a failed copy rejects the read', async () => {
  const {pickFile} = setUp({copyError: 'No space left'});

  await expect((await pickFile()).read()).rejects.toThrow('No space left');
});

test('a photo rejects the read, and its copy is cleared', async () => {
  const {pickFile, leftovers} = setUp({bytes: Buffer.from([0xff, 0xd8, 0xff])});

  await expect((await pickFile()).read()).rejects.toThrow(URIError);
  expect(await leftovers()).toEqual([]);
});

test('a copy that will not go does not fail the read', async () => {
  const {pickFile, fs} = setUp();
  fs.unlink = () => Promise.reject(new Error('EACCES'));

  expect(await (await pickFile()).read()).toBe(text);
});
