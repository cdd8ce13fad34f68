// Makes each platform's release bundle under build/, and compiles it for Hermes.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';

const HERMESC = path.join(
  'node_modules/hermes-compiler/hermesc',
  {darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin'}[
    process.platform
  ],
  'hermesc',
);
// The Linux build of hermesc is x86-64 only.
const HERMESC_COMMAND =
  process.platform === 'linux' && process.arch !== 'x64'
    ? ['qemu-x86_64', HERMESC]
    : [HERMESC];
const NEVER_SHIPPED = ['dev', 'test', '__tests__', 'e2e', 'bench'];

const run = (command, ...args) =>
  execFileSync(command, args.flat(), {stdio: ['ignore', 'ignore', 'inherit']});

function checkSources(sourceMap) {
  const strays = JSON.parse(readFileSync(sourceMap, 'utf8'))
    .sources.map(source => path.relative('.', source))
    .filter(source => NEVER_SHIPPED.includes(source.split(path.sep)[0]));
  if (strays.length > 0) {
    throw new Error(`A release must not hold ${strays.join(', ')}.`);
  }
}

for (const platform of ['ios', 'android']) {
  const folder = `build/${platform}`;
  const bundle = `${folder}/index.bundle`;
  const bytecode = `${folder}/index.hbc`;
  rmSync(folder, {recursive: true, force: true});
  mkdirSync(folder, {recursive: true});

  // As in the native builds, minifying is left to the Hermes compiler.
  run(
    'npx',
    ['react-native', 'bundle', '--entry-file', 'index.js'],
    ['--platform', platform, '--dev', 'false', '--minify', 'false'],
    ['--bundle-output', bundle, '--sourcemap-output', `${bundle}.map`],
    ['--assets-dest', folder],
  );
  checkSources(`${bundle}.map`);
  run(
    ...HERMESC_COMMAND,
    ['-emit-binary', '-O', '-w', '-output-source-map'],
    ['-out', bytecode, bundle],
  );

  const megabytes = (statSync(bytecode).size / 1e6).toFixed(2);
  console.log(`${platform}: ${megabytes} MB of bytecode`);
}
