import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {AndroidDateTimeField} from '../../src/native/dateTime/AndroidDateTimeField';

const look = {
  scheme: 'dark',
  text: '#fffff0',
  background: '#103a2a',
  border: '#557766',
  accent: '#e7bd4b',
};

// The clocks of Los Angeles skip this half hour.
const SKIPPED = '2026-03-08T02:30';

const fieldProps = props => ({
  label: 'Start',
  mode: 'datetime',
  value: SKIPPED,
  valueText: 'Mar 8, 02:30',
  onChange: jest.fn(),
  uses24Hours: true,
  look,
  ...props,
});

/** What a picker shows for an instant: the time in its zone, or the phone's. */
const shownAt = (instant, timeZone) =>
  new Date(instant)
    .toLocaleString('sv-SE', {timeZone})
    .replace(' ', 'T')
    .slice(0, 16);

function iosSuite() {
  // The real library, whose Android half cannot load without its native module.
  const {DateTimeField} = require('../../src/native/dateTime');

  function renderField(overrides) {
    const props = fieldProps(overrides);
    render(<DateTimeField {...props} />);
    const picker = screen.getByLabelText('Start');
    return {
      ...props,
      picker,
      turnBy: minutes =>
        fireEvent(picker, 'change', {
          nativeEvent: {timestamp: picker.props.date + minutes * 60000},
        }),
    };
  }

  test('shows a wall time that the phone’s zone does not have', () => {
    const {date, timeZoneName} = renderField().picker.props;

    expect(shownAt(date, timeZoneName)).toBe(SKIPPED);
  });

  test('reports the picked wall time', () => {
    const {turnBy, onChange} = renderField();

    turnBy(15);

    expect(onChange.mock.calls).toEqual([['2026-03-08T02:45']]);
  });

  test('reports a date as a date', () => {
    const {turnBy, onChange} = renderField({mode: 'date', value: '2026-11-01'});

    turnBy(24 * 60);

    expect(onChange.mock.calls).toEqual([['2026-11-02']]);
  });

  test('follows the theme', () => {
    expect(renderField().picker.props).toMatchObject({
      themeVariant: 'dark',
      accentColor: look.accent,
    });
  });
}

function androidSuite() {
  function tapField(overrides) {
    const props = fieldProps(overrides);
    const opened = [];
    const dialogs = {open: dialog => opened.push(dialog)};
    render(<AndroidDateTimeField {...props} dialogs={dialogs} />);
    fireEvent.press(screen.getByRole('button', {name: 'Start'}));
    return {
      ...props,
      opened,
      turnBy(minutes) {
        const {value, onValueChange} = opened.at(-1);
        onValueChange({}, new Date(value.getTime() + minutes * 60000));
      },
    };
  }

  test('is a labelled button that shows its value, in the theme', () => {
    tapField();

    const button = screen.getByRole('button', {name: 'Start'});
    expect(button).toHaveAccessibilityValue({text: 'Mar 8, 02:30'});
    expect(button).toHaveStyle({minHeight: 48, borderColor: look.border});
    expect(screen.getByText('Mar 8, 02:30')).toHaveStyle({color: look.text});
  });

  test('asks for the date, then the time, and only then reports', () => {
    const {opened, turnBy, onChange} = tapField({value: '2026-03-07T02:30'});

    turnBy(24 * 60);
    expect(opened).toMatchObject([
      {mode: 'date'},
      {mode: 'time', is24Hour: true},
    ]);
    expect(shownAt(opened[1].value, opened[1].timeZoneName)).toBe(SKIPPED);
    expect(onChange).not.toHaveBeenCalled();

    turnBy(15);
    expect(onChange.mock.calls).toEqual([['2026-03-08T02:45']]);
  });

  test('asks only for the date of a date', () => {
    const {opened, turnBy, onChange} = tapField({
      mode: 'date',
      value: '2026-11-01',
    });

    turnBy(24 * 60);

    expect(opened).toHaveLength(1);
    expect(onChange.mock.calls).toEqual([['2026-11-02']]);
  });
}

describe('the date-time field', () => {
  Platform.select({ios: iosSuite, android: androidSuite})();
});
