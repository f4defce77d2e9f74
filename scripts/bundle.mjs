// Runs the steps of a native build that need no SDK: autolinking, codegen, Metro and the Hermes compiler.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, resolve, sep } from 'node:path';

const HERMES_FOLDERS = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };
const hermesc = join(
  'node_modules/hermes-compiler/hermesc',
  HERMES_FOLDERS[process.platform],
  'hermesc',
);

const run = (command, ...args) => execFileSync(command, args, { stdio: 'inherit' });

const autolinking = execFileSync('react-native', ['config']);
const { dependencies: linked } = JSON.parse(autolinking);
const unlinked = Object.keys(JSON.parse(readFileSync('package.json')).dependencies).filter(
  name =>
    name !== 'react-native' &&
    !linked[name] &&
    readdirSync(join('node_modules', name)).some(entry => /^android$|\.podspec$/.test(entry)),
);
assert.deepEqual(unlinked, [], `Autolinking missed ${unlinked}`);

// Codegen takes its list of libraries from here, as it does under CocoaPods.
const codegen = join('build', 'codegen');
const listFolder = join(codegen, 'build/generated/autolinking');
mkdirSync(listFolder, { recursive: true });
writeFileSync(join(listFolder, 'autolinking.json'), autolinking);
run('react-native', 'codegen', '--platform=all', `--outputPath=${codegen}`);

for (const platform of ['android', 'ios']) {
  const folder = join('build', platform);
  const bundle = join(folder, 'index.bundle');
  mkdirSync(folder, { recursive: true });

  run(
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
    `--assets-dest=${folder}`,
  );
  run(hermesc, '-w', '-O', '-emit-binary', '-out', `${bundle}.hbc`, bundle);

  const { sources } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
  const sourcesIn = name =>
    sources.filter(source => resolve(source).startsWith(resolve(name) + sep));
  assert.notDeepEqual(sourcesIn('src'), [], 'The source map should name our own files');
  assert.deepEqual(sourcesIn('dev'), [], `The ${platform} bundle holds files from dev/`);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
