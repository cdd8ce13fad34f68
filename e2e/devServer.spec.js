import {test} from './support/fixtures';

test('the development server runs the app without errors', async ({app}) => {
  await app.launchApp();
  await app.tapButton('Clock In');
  await app.startDown('12');
  await app.openDay();

  await app.expectValues({'total-downs': '1'});
});
