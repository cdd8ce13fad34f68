import {readLocale} from '../../src/native/locale';

test('reads the phone’s first choices, and the 24-hour switch afresh', () => {
  let uses24Hours = false;
  const localize = {
    getLocales: () => [{languageTag: 'es-MX'}, {languageTag: 'en-US'}],
    getCountry: () => 'US',
    getCurrencies: () => ['USD', 'MXN'],
    uses24HourClock: () => uses24Hours,
  };

  expect(readLocale(localize)).toEqual({
    languageTag: 'es-MX',
    region: 'US',
    currency: 'USD',
    uses24Hours: false,
  });

  uses24Hours = true;
  expect(readLocale(localize).uses24Hours).toBe(true);
});
