import type * as Localize from 'react-native-localize';
import type {LocaleInfo} from '../types/services';

type LocaleLibrary = Pick<
  typeof Localize,
  'getLocales' | 'getCountry' | 'getCurrencies' | 'uses24HourClock'
>;

export const readLocale = (localize: LocaleLibrary): LocaleInfo => ({
  languageTag: localize.getLocales()[0]?.languageTag ?? 'en-US',
  region: localize.getCountry(),
  currency: localize.getCurrencies()[0] ?? 'USD',
  uses24Hours: localize.uses24HourClock(),
});
