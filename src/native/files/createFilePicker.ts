import type * as Picker from '@react-native-documents/picker';
import type FileSystem from 'react-native-fs';
import type {Services} from '../../types/services';
import {fromBase64} from './base64';

export function createFilePicker(
  picker: Pick<
    typeof Picker,
    'pick' | 'keepLocalCopy' | 'isErrorWithCode' | 'errorCodes'
  >,
  fs: Pick<typeof FileSystem, 'readFile' | 'stat' | 'unlink'>,
): Services['pickFile'] {
  async function pick() {
    try {
      // Any type: mail and chat apps often save JSON as text or plain bytes.
      const [file] = await picker.pick();
      return file;
    } catch (error) {
      if (
        picker.isErrorWithCode(error) &&
        error.code === picker.errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  }

  async function withLocalCopy<T>(
    uri: string,
    work: (path: string) => Promise<T>,
  ) {
    const [copy] = await picker.keepLocalCopy({
      files: [{uri, fileName: 'picked'}],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(copy.copyError);
    }
    const path = decodeURIComponent(copy.localUri.replace('file://', ''));
    try {
      return await work(path);
    } finally {
      // The picker makes a folder for each copy. The system empties the caches
      // in time, so one that will not go is no reason to fail a restore.
      await fs.unlink(path.slice(0, path.lastIndexOf('/'))).catch(() => {});
    }
  }

  return async () => {
    const file = await pick();
    return (
      file && {
        // An Android document provider need not say how large its file is.
        size: file.size ?? (await withLocalCopy(file.uri, fs.stat)).size,
        read: () =>
          withLocalCopy(file.uri, path => fs.readFile(path, 'base64')).then(
            fromBase64,
          ),
      }
    );
  };
}
