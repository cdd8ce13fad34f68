import AxeBuilder from '@axe-core/playwright';
import {aDown, aFile, aShift, MINUTE, ms, SETTINGS} from '../test/records';
import {expect, test} from './support/fixtures';
import {findClippedTexts, scaleText} from './support/textScale';
import {LONGEST_TABLE_LABEL, visitAllScreens} from './support/visitAllScreens';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const LIVE_BUTTONS = [
  /^Still/,
  /^Next/,
  'Start Down',
  'End Down',
  'Break',
  'Clock Out',
];
const OTHER_BUTTONS = [
  'History',
  'Totals',
  'Settings',
  'Catch up',
  'Tapped late',
  'Backfill',
];

/** Shows 12.75 hours and 22 downs, the last of them open at `tableLabel`. */
async function launchLongShift(app, theme, tableLabel) {
  const shift = aShift('08:00');
  const getStartMs = index => ms('10:00') + index * 30 * MINUTE;
  const closedDowns = Array.from({length: 21}, (_, index) =>
    aDown(shift, getStartMs(index), getStartMs(index + 1)),
  );
  const openDown = aDown(shift, getStartMs(21), null, {tableLabel});
  await app.launchApp('20:45');
  await app.importRecords(
    aFile([shift, ...closedDowns, openDown], {settings: {...SETTINGS, theme}}),
  );
  await app.expectValues({'live-hours': '12.75', 'today-downs': '22'});
}

for (const theme of ['standard', 'tournament']) {
  test.describe(`${theme} theme`, () => {
    test('no screen has a WCAG A or AA violation', async ({app, page}) => {
      test.slow();
      await visitAllScreens(app, theme, async screenName => {
        const {violations} = await new AxeBuilder({page})
          .withTags(WCAG_TAGS)
          .analyze();
        const failures = violations.flatMap(({id, nodes}) =>
          nodes.map(({html}) => `${id}: ${html}`),
        );
        expect.soft(failures, screenName).toEqual([]);
      });
    });

    test('Home fits 375×667 without scrolling', async ({app}) => {
      await launchLongShift(app, theme, '412');
      // Adds the Undo message, which must not displace a button.
      await app.tapButton('Still · 412');

      await expect(app.getByTestId('live-hours')).toBeInViewport({ratio: 1});
      for (const name of [...LIVE_BUTTONS, ...OTHER_BUTTONS, 'Undo']) {
        await expect(app.getButton(name)).toBeInViewport({ratio: 1});
      }
    });

    test.describe('at 320 pt wide with text at 200%', () => {
      test.use({viewport: {width: 320, height: 568}});
      test.beforeEach(async ({app, page}) => {
        await launchLongShift(app, theme, LONGEST_TABLE_LABEL);
        await scaleText(page, 2);
      });

      test('no text on Home is clipped', async ({page}) => {
        expect(await findClippedTexts(page)).toEqual([]);
      });

      test('every button on Home is reachable', async ({app}) => {
        for (const name of [...LIVE_BUTTONS, ...OTHER_BUTTONS]) {
          await app.getButton(name).scrollIntoViewIfNeeded();
          await expect(app.getButton(name)).toBeInViewport({ratio: 0.9});
        }
      });
    });
  });
}

test('the live buttons are at least 56 pt tall', async ({app}) => {
  await launchLongShift(app, 'standard', '412');

  for (const name of LIVE_BUTTONS) {
    const {height} = await app.getButton(name).boundingBox();
    expect(height).toBeGreaterThanOrEqual(56);
  }
});
