// Type-checks the iCloud module without Xcode, against GNUstep and the protocol
// that codegen makes from its spec. This proves nothing about iCloud itself.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import path from 'node:path';

const OUTPUT = 'build/native-check';
const GENERATED = `${OUTPUT}/build/generated/ios/ReactCodegen`;
const SOURCES = 'ios/Downbook/Cloud';
const DECLARATIONS = 'scripts/native-check';

const read = file => readFileSync(file, 'utf8');
const run = (command, ...args) =>
  execFileSync(command, args.flat(), {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  }).trim();

const {name: library, ios} = JSON.parse(read('package.json')).codegenConfig;

function generate(platform) {
  run(
    'npx',
    ['react-native', 'codegen'],
    ['--platform', platform],
    ['--outputPath', OUTPUT],
  );
}

function checkRegistration() {
  const providers = read(`${GENERATED}/RCTModuleProviders.mm`);
  for (const [name, provider] of Object.entries(ios.modulesProvider)) {
    if (
      !providers.includes(`@"${name}": @"${provider}"`) ||
      !read(`${SOURCES}/${provider}.mm`).includes(`return @"${name}";`)
    ) {
      throw new Error(`${provider} is not registered as ${name}.`);
    }
  }
}

/** The generated header, with react.h standing in for what it imports. */
function writeSpecHeader() {
  const header = `${library}/${library}.h`;
  mkdirSync(`${OUTPUT}/include/${library}`, {recursive: true});
  writeFileSync(
    `${OUTPUT}/include/${header}`,
    read(`${GENERATED}/${header}`).replace(
      /^#import <(RCT|React).*>$/gm,
      '#import <react.h>',
    ),
  );
}

function typeCheck(file, ...flags) {
  // The Objective-C runtime's headers come with GCC.
  const gcc = path.dirname(run('clang', '-print-libgcc-file-name'));
  run(
    'clang',
    ['-fsyntax-only', '-Wall', '-Werror'],
    ['-fobjc-arc', '-fblocks', '-fobjc-runtime=gnustep-2.0'],
    ['-isystem', '/usr/include/GNUstep', '-idirafter', `${gcc}/include`],
    ['-I', DECLARATIONS, '-I', `${OUTPUT}/include`],
    ['-include', `${DECLARATIONS}/foundation.h`],
    flags,
    `${SOURCES}/${file}`,
  );
  console.log(`${file} type-checks.`);
}

rmSync(OUTPUT, {recursive: true, force: true});
generate('android');
generate('ios');
checkRegistration();
writeSpecHeader();
typeCheck('DBKCloudFolder.m');
typeCheck('RCTCloudDocuments.mm', '-std=c++20');
