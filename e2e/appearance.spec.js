import {expect, test} from './support/fixtures';
import {THREE_DOWN_DAY} from './support/threeDownDay';

const TOURNAMENT_GOLD = 'rgb(231, 189, 75)';

test.describe('the Tournament theme', () => {
  test.beforeEach(async ({app}) => {
    await app.launchApp();
    await app.tapButton('Settings');
    await app.selectOption('Tournament');
  });

  test('applies to Home', async ({app}) => {
    await app.navigateBack();

    await expect(app.getByTestId('live-hours')).toHaveCSS(
      'color',
      TOURNAMENT_GOLD,
    );
  });

  test('persists after a restart', async ({app}) => {
    await app.restartApp();

    await expect(app.getByTestId('live-hours')).toHaveCSS(
      'color',
      TOURNAMENT_GOLD,
    );
  });
});

test.describe('locale es-ES', () => {
  test.use({locale: 'es-ES'});

  test('uses Spanish text and numbers', async ({app}) => {
    await app.launchApp();

    await expect(app.getButton('Historial')).toBeVisible();
    await app.expectValues({'live-hours': '0,00'});
  });
});

test.describe('locale de-DE', () => {
  test.use({locale: 'de-DE'});

  test('uses English text with German formats', async ({app}) => {
    await app.launchApp('20:00');
    await app.importRecords(THREE_DOWN_DAY);
    await app.openDay();

    await app.expectText('12. Juni 2026');
    await app.expectText('14:00 – 17:00');
    await app.expectValues({'total-hours': '3,00'});
  });
});

test.describe('time zone America/New_York', () => {
  test.use({timezoneId: 'America/New_York'});

  test('shows a Los Angeles shift at its recorded offset', async ({app}) => {
    await app.launchApp('20:00');
    await app.importRecords(THREE_DOWN_DAY);
    await app.openDay();

    await app.expectText('2:00 PM – 5:00 PM');
  });
});
