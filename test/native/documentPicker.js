import {nativeError} from './nativeError';

/** The document picker, with a dealer who chooses a file that holds `bytes`. */
export function createDocumentPicker(
  fs,
  {bytes, knowsSize = true, pickError, copyError},
) {
  let copies = 0;
  return {
    errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
    isErrorWithCode: error => 'code' in error,
    async pick() {
      if (pickError) {
        throw nativeError(pickError);
      }
      return [
        {uri: 'content://downloads/7', size: knowsSize ? bytes.length : null},
      ];
    },
    async keepLocalCopy({files: [{uri: sourceUri, fileName}]}) {
      if (copyError) {
        return [{status: 'error', sourceUri, copyError}];
      }
      const folder = `${fs.CachesDirectoryPath}/copy-${++copies}`;
      await fs.mkdir(folder);
      fs.files.set(`${folder}/${fileName}`, bytes);
      const localUri = encodeURI(`file://${folder}/${fileName}`);
      return [{status: 'success', sourceUri, localUri}];
    },
  };
}
