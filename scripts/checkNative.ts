/**
 * Runs every step of a phone build that needs neither Android's SDK nor Xcode,
 * and checks that the release bundles hold nothing from dev/.
 */
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import logins from '../dev/logins.json';
import {PROJECT_DIRECTORY} from '../dev/paths';
import {dependencies} from '../package.json';

type Platform = 'android' | 'ios';

const PLATFORMS: Platform[] = ['android', 'ios'];
const API_URL = 'https://api.berm.example';
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/native');
const DEV_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/');
const MODULES_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules');
const HERMESC = path.join(
  MODULES_DIRECTORY,
  'hermes-compiler/hermesc',
  os.platform() === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function runReactNative(cliArguments: string[], apiUrl = API_URL): string {
  return execFileSync(
    path.join(MODULES_DIRECTORY, '.bin/react-native'),
    cliArguments,
    {
      cwd: PROJECT_DIRECTORY,
      env: {...process.env, BERM_API_URL: apiUrl},
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
}

function checkAutolinking(platform: Platform): void {
  const config = JSON.parse(runReactNative(['config', '--platform', platform]));
  const unlinkedNames = Object.keys(dependencies).filter(
    name =>
      fs.existsSync(path.join(MODULES_DIRECTORY, name, platform)) &&
      !config.dependencies[name]?.platforms[platform],
  );
  assert(config.project[platform], `No ${platform} project was found`);
  assert.deepEqual(unlinkedNames, [], `Not autolinked: ${unlinkedNames}`);
}

function checkCodegen(platform: Platform): void {
  const outputPath = path.join(OUTPUT_DIRECTORY, `${platform}-codegen`);
  runReactNative([
    'codegen',
    '--platform',
    platform,
    '--outputPath',
    outputPath,
  ]);
  assert(fs.existsSync(outputPath), `Codegen wrote nothing to ${outputPath}`);
}

function buildReleaseBundle(
  platform: Platform,
  entryFile: string,
  apiUrl: string,
): string {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  runReactNative(
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      // Gradle and Xcode also leave minification to Hermes.
      '--minify=false',
      `--entry-file=${entryFile}`,
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    apiUrl,
  );
  return bundlePath;
}

function checkReleaseBundle(platform: Platform): void {
  const bundlePath = buildReleaseBundle(platform, 'index.js', API_URL);
  const bundle = fs.readFileSync(bundlePath, 'utf8');
  const {sources}: {sources: string[]} = JSON.parse(
    fs.readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  const devSources = sources.filter(source => source.startsWith(DEV_DIRECTORY));
  const bundledLogins = [
    logins.password,
    ...Object.values(logins.accounts).map(account => account.email),
  ].filter(text => bundle.includes(text));

  assert(
    sources.includes(path.join(PROJECT_DIRECTORY, 'src/App.tsx')),
    'The source map does not list modules by absolute path',
  );
  assert.deepEqual(devSources, [], `Bundled from dev/: ${devSources}`);
  assert.deepEqual(bundledLogins, [], `Bundled test logins: ${bundledLogins}`);
  assert(bundle.includes(API_URL), 'The bundle does not hold BERM_API_URL');
  execFileSync(HERMESC, [
    '-w',
    '-emit-binary',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ]);
}

function checkApiUrlIsRequired(): void {
  // Starting at this module of the app reaches the failure without a full build.
  assert.throws(
    () => buildReleaseBundle('android', 'src/native/apiUrl.ts', ''),
    /requires BERM_API_URL/,
  );
}

fs.rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const platform of PLATFORMS) {
  checkAutolinking(platform);
  checkCodegen(platform);
  checkReleaseBundle(platform);
  console.log(`${platform}: autolinking, codegen, bundle and hermesc passed`);
}
checkApiUrlIsRequired();
console.log('A release bundle without BERM_API_URL is refused');
