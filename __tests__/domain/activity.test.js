import {BREAK, nextAfter, stillAfter} from '../../src/domain/activity';
import {mix, still, table} from '../../test/taps';

describe('Still', () => {
  test('copies the table, game and event of the last down, also after a break', () => {
    expect(
      stillAfter([table('7'), mix('88', 'HORSE', {event: 'Event 12'}), BREAK]),
    ).toEqual(still('88', {gameLabel: 'HORSE', event: 'Event 12'}));
  });

  test('is not offered until the shift has a down', () => {
    expect(stillAfter([BREAK])).toBeNull();
  });
});

describe('Next', () => {
  test.each([
    ['413', '414'],
    ['B7', 'B8'],
    ['09', '10'],
    ['007', '008'],
    ['99', '100'],
    ['2-14', '2-15'],
    ['7 Red', '8 Red'],
  ])('after %s is %s, also after a break', (last, next) => {
    expect(nextAfter([table(last), BREAK])).toEqual(table(next));
  });

  test.each([
    ['no down', []],
    ['a table with no number', [table('Feature')]],
    ['a down with no table', [table('4'), table('')]],
    ['a number that would not fit', [table(`${'x'.repeat(19)}9`)]],
  ])('has no answer after %s', (_, soFar) => {
    expect(nextAfter(soFar)).toBeNull();
  });

  test('is Mix with the same game after a Mix down, or a Still of one', () => {
    const horse = mix('91', 'HORSE');
    expect(nextAfter([horse])).toEqual(mix('92', 'HORSE'));
    expect(nextAfter([horse, stillAfter([horse])])).toEqual(mix('92', 'HORSE'));
    expect(nextAfter([table('91'), still('91')])).toEqual(table('92'));
  });

  test('is the table that last followed this one, with its type and game', () => {
    const soFar = [
      table('Feature'),
      table('3'),
      table('feature'),
      still('feature'),
      BREAK,
      mix('40', 'PLO'),
      table('FEATURE'),
    ];
    expect(nextAfter(soFar)).toEqual(mix('40', 'PLO'));
  });

  test('carries the event over', () => {
    expect(nextAfter([table('1', {event: 'Cash'})]).event).toBe('Cash');
  });
});
