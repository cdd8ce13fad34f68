import {fireEvent, screen} from '@testing-library/react-native';
import {aDown, aShift} from '../../test/records';
import {getStoredEntries, pressButton, renderApp} from '../../test/renderApp';

jest.useFakeTimers();

const shift = aShift('11:00');
const records = [shift, aDown(shift, '11:40')];

describe('the Start Down sheet', () => {
  let services;
  beforeEach(async () => {
    services = await renderApp();
    await pressButton('Clock In');
    await pressButton('Start Down');
  });

  test('stores a Mix down with its table and game', async () => {
    fireEvent.changeText(screen.getByLabelText('Table'), ' 88 ');
    fireEvent.press(screen.getByRole('radio', {name: 'Mix'}));
    fireEvent.press(screen.getByRole('radio', {name: 'HORSE'}));
    await pressButton('Confirm');

    expect(getStoredEntries(services)).toMatchObject([
      {downType: 'mix', tableLabel: '88', gameLabel: 'HORSE', end: null},
    ]);
  });

  test('opens with the numeric keyboard', () => {
    expect(screen.getByLabelText('Table').props).toMatchObject({
      autoFocus: true,
      inputMode: 'numeric',
    });
  });

  test('switches to the text keyboard on ABC', async () => {
    await pressButton('ABC');

    expect(screen.getByLabelText('Table')).toHaveProp('inputMode', 'text');
  });
});

test.each([
  {intervalMs: 599, expectedDowns: '2'},
  {intervalMs: 600, expectedDowns: '3'},
])(
  'two taps on Still $intervalMs ms apart give $expectedDowns downs',
  async ({intervalMs, expectedDowns}) => {
    const {clock} = await renderApp({records});
    await pressButton('Still · 12');
    clock.advance(intervalMs);
    await pressButton('Still · 12');

    expect(screen.getByTestId('today-downs')).toHaveTextContent(expectedDowns);
  },
);

describe('Next with auto-end off', () => {
  let services;
  beforeEach(async () => {
    services = await renderApp({records, settings: {autoEndDown: false}});
    await pressButton('Next · 13');
  });

  test('changes nothing when cancelled', async () => {
    await pressButton('Cancel');

    expect(getStoredEntries(services)).toMatchObject([{end: null}]);
  });

  test('ends the open down when confirmed', async () => {
    await pressButton('End it and continue');

    expect(getStoredEntries(services)).toMatchObject([
      {tableLabel: '12', end: '2026-06-12T12:00:00-07:00'},
      {tableLabel: '13', end: null},
    ]);
  });
});
