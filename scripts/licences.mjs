// Writes the licences that the About screen shows. With --check, only compares.
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';

const OUTPUT = 'src/screens/settings/licences.json';

const FONTS = [
  {
    name: 'Barlow Condensed',
    licence: 'OFL-1.1',
    file: 'assets/fonts/BarlowCondensed-OFL.txt',
  },
  {
    name: 'Material Design Icons',
    licence: 'Apache-2.0',
    file: 'assets/licences/material-design-icons.txt',
  },
];

/** These scopes publish packages without their project's licence file. */
const KEPT_FOR_SCOPE = {
  '@gluestack-style': {licence: 'MIT', file: 'assets/licences/gluestack.txt'},
  '@gluestack-ui': {licence: 'MIT', file: 'assets/licences/gluestack.txt'},
  '@react-native-async-storage': {
    licence: 'MIT',
    file: 'assets/licences/async-storage.txt',
  },
};

const read = file => readFileSync(file, 'utf8');

function licenceOf(name) {
  const folder = `node_modules/${name}`;
  const shipped = readdirSync(folder).find(file => /^licen[cs]e/i.test(file));
  if (shipped) {
    const {license} = JSON.parse(read(`${folder}/package.json`));
    return {name, licence: license, file: `${folder}/${shipped}`};
  }
  const kept = KEPT_FOR_SCOPE[name.split('/')[0]];
  if (!kept) {
    throw new Error(`${name} has no licence file. Add one to assets/licences.`);
  }
  return {name, ...kept};
}

/** Lines broken at 80 columns read badly on a phone, so only paragraphs stay. */
const reflow = text =>
  text
    .replace(/^[-=]{3,}\s*$/gm, '')
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');

const {dependencies} = JSON.parse(read('package.json'));
const licences = [...FONTS, ...Object.keys(dependencies).map(licenceOf)].map(
  ({name, licence, file}) => ({name, licence, text: reflow(read(file))}),
);
const json = `${JSON.stringify(licences, null, 2)}\n`;

if (!process.argv.includes('--check')) {
  writeFileSync(OUTPUT, json);
} else if (read(OUTPUT) !== json) {
  console.error(`${OUTPUT} is out of date. Run: npm run licences`);
  process.exitCode = 1;
}
