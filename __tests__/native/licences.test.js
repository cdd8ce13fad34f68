import {spawnSync} from 'node:child_process';
import {dependencies} from '../../package.json';
import licences from '../../src/screens/settings/licences.json';

test('the licences in About are current', () => {
  const {status, stderr} = spawnSync(
    process.execPath,
    ['scripts/licences.mjs', '--check'],
    {encoding: 'utf8'},
  );

  expect({status, stderr}).toEqual({status: 0, stderr: ''});
});

test('both fonts and every dependency have a named licence and its text', () => {
  expect(licences).toEqual(
    [
      'Barlow Condensed',
      'Material Design Icons',
      ...Object.keys(dependencies),
    ].map(name => ({
      name,
      licence: expect.any(String),
      text: expect.stringMatching(/warrant/i),
    })),
  );
});
