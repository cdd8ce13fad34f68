import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {getCurrencies} from 'react-native-localize';
import type {LocaleInfo, Services} from '../../src/types/services';
import BrowserDateTimeField from './BrowserDateTimeField';
import {pickWithInput, shareByDownload} from './browserFiles';
import {knobs} from './knobs';
import {localBackupStore} from './localBackupStore';

export const storage = createAsyncStorage('downbook');

function readLocale(): LocaleInfo {
  const languageTag = navigator.language;
  return {
    languageTag,
    region: new Intl.Locale(languageTag).maximize().region ?? 'US',
    currency: getCurrencies()[0] ?? 'USD',
    uses24Hours: !new Intl.DateTimeFormat(languageTag, {
      hour: 'numeric',
    }).resolvedOptions().hour12,
  };
}

export const services: Services = {
  storage,
  backupStore: knobs.hasCloud ? localBackupStore : null,
  share: shareByDownload,
  pickFile: pickWithInput,
  DateTimeField: BrowserDateTimeField,
  readLocale,
  clock: {
    now: () => Date.now() + knobs.clockShift,
    monotonic: () => performance.now(),
  },
  newId: () => crypto.randomUUID(),
};
