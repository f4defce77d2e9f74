// Builds both release bundles as the native builds would, and compiles each with Hermes.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import { join, resolve, sep } from 'node:path';

const HERMES_FOLDERS = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };
const hermesc = join(
  'node_modules/hermes-compiler/hermesc',
  HERMES_FOLDERS[process.platform],
  'hermesc',
);

const run = (command, ...args) => execFileSync(command, args, { stdio: 'inherit' });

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
