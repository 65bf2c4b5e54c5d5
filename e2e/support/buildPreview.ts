import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import {PROJECT_DIRECTORY} from '../../dev/paths';

/** Bundles the preview once for the run, and returns the run's teardown. */
export default function buildPreview() {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'berm-e2e-'));
  const bundlePath = path.join(outputDirectory, 'preview.js');
  execFileSync(
    'node_modules/.bin/metro',
    [
      'build',
      'dev/preview.tsx',
      '--config=dev/metro.config.js',
      '--platform=web',
      '--minify=false',
      `--out=${bundlePath}`,
    ],
    {cwd: PROJECT_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit']},
  );
  process.env.PREVIEW_BUNDLE_PATH = bundlePath;
  return () => fs.rmSync(outputDirectory, {recursive: true});
}
