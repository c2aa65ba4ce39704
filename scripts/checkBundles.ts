/** Builds the production JavaScript bundles, and fails if one holds a module from dev/. */
import {execFileSync} from 'node:child_process';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];

/** Returns the bundle's module paths, relative to the project's root and with a leading slash. */
function listBundledModules(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter(fileName => fileName.endsWith('.map'))
    .flatMap(fileName => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources);
}

const platformOptions = PLATFORMS.flatMap(platform => ['--platform', platform]);
execFileSync(
  'npx',
  ['expo', 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...platformOptions],
  {stdio: 'inherit'},
);

for (const platform of PLATFORMS) {
  const modules = listBundledModules(platform);
  if (!modules.includes('/src/App.tsx')) {
    throw new Error(`the ${platform} source map does not list /src/App.tsx`);
  }
  const devModules = modules.filter(modulePath => modulePath.startsWith('/dev/'));
  if (devModules.length > 0) {
    throw new Error(`the ${platform} bundle holds ${devModules.join(', ')}`);
  }
  console.log(`${platform}: ${modules.length} modules, none from dev/`);
}
