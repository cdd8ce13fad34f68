import * as Localize from 'react-native-localize';
import type {Services} from '../types/services';
import {clock} from './clock';
import {createCloudBackupStore} from './cloud/createCloudBackupStore';
import {DateTimeField} from './dateTime';
import {pickFile, sharing} from './files';
import {readLocale} from './locale';
import NativeCloudDocuments from './NativeCloudDocuments';
import {newId} from './newId';
import {storage} from './storage';

export const services: Services = {
  storage,
  backupStore: NativeCloudDocuments
    ? createCloudBackupStore(NativeCloudDocuments, {storage, newId})
    : null,
  readLocale: () => readLocale(Localize),
  clock,
  newId,

  // Metro loads a named import where it is first used, so these wrappers keep
  // four libraries that Home does not need out of the launch.
  share: {
    file: file => sharing.file(file),
    text: message => sharing.text(message),
  },
  pickFile: () => pickFile(),
  DateTimeField: props => <DateTimeField {...props} />,
};
