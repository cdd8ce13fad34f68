import {nativeError} from './nativeError';

/**
 * The CloudDocuments module. As with iCloud, a write succeeds at once, and the
 * upload's outcome shows in a later listing.
 */
export function createCloudDocuments() {
  const documents = new Map();

  const call =
    work =>
    async (...args) => {
      if (cloud.hangs) {
        await new Promise(() => {});
      }
      if (cloud.errorCode) {
        throw nativeError(cloud.errorCode);
      }
      return work(...args);
    };

  const cloud = {
    documents,
    hangs: false,
    errorCode: null,
    finishUploads: outcome =>
      documents.forEach(document => Object.assign(document, outcome)),

    isAvailable: async () => cloud.errorCode !== 'signedOut',
    listDocuments: call(() =>
      [...documents].map(([name, {uploaded, uploadError}]) => ({
        name,
        uploaded,
        uploadError,
      })),
    ),
    writeDocument: call((name, text) => {
      documents.set(name, {text, uploaded: false});
    }),
    readDocument: call(name => {
      if (!documents.has(name)) {
        throw nativeError('NSCocoaErrorDomain:260 NSPOSIXErrorDomain:2');
      }
      return documents.get(name).text;
    }),
    removeDocument: call(name => {
      documents.delete(name);
    }),
  };
  return cloud;
}
