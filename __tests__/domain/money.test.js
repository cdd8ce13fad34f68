import fc from 'fast-check';
import {readAmount, readHours} from '../../src/domain/money';
import {runs} from '../../test/histories';

test.each([
  ['12.5', 1250],
  ['$12.50', 1250],
  ['12,50', 1250],
  [' 12,5 € ', 1250],
  ['USD 12', 1200],
  ['.5', 50],
  ['12.', 1200],
  ['0', 0],
  ['19.99', 1999],
  ['1,234.50', 123450],
  ['1.234,50', 123450],
  ['1 234', 123400],
  ['1,23,456.00', 12345600],
])('%j is %i minor units', (typed, value) => {
  expect(readAmount(typed, 2)).toEqual({value});
});

test.each([
  ['1,234', 'ambiguous'],
  ['12.500', 'ambiguous'],
  ['0.125', 'tooPrecise'],
  ['-5', 'notAmount'],
  ['1.5k', 'notAmount'],
  ['1e3', 'notAmount'],
  ['12.5.0', 'notAmount'],
  ['12 50', 'notAmount'],
  ['$', 'notAmount'],
  ['10000000', 'tooLarge'],
])('%j is refused as %s', (typed, problem) => {
  expect(readAmount(typed, 2)).toEqual({problem});
});

test('an empty field is no amount, which is not zero', () => {
  expect(readAmount('  ', 2)).toEqual({});
});

test('a currency may have no decimals, or three', () => {
  expect(readAmount('¥1,200', 0)).toEqual({value: 1200});
  expect(readAmount('12.5', 0)).toEqual({problem: 'tooPrecise'});
  expect(readAmount('1.250', 3)).toEqual({value: 1250});
});

test('an amount reads back from the way that its region prints it', () => {
  const formats = Object.entries({
    'en-US': 'USD',
    'en-GB': 'GBP',
    'de-DE': 'EUR',
    'fr-FR': 'EUR',
    'de-CH': 'CHF',
    'en-IN': 'INR',
    'pt-BR': 'BRL',
  }).map(
    ([tag, currency]) =>
      new Intl.NumberFormat(tag, {style: 'currency', currency}),
  );
  fc.assert(
    fc.property(
      fc.nat(999_999_999),
      fc.constantFrom(...formats),
      (value, {format}) => {
        expect(readAmount(format(value / 100), 2)).toEqual({value});
      },
    ),
    runs(300),
  );
});

test.each(['96.5', '96,50', '96:30', '96.5 hrs'])(
  '%j on a stub is 96.50 hours',
  typed => {
    expect(readHours(typed)).toEqual({value: 9650});
  },
);
