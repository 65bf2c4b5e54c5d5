import {spawnSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import {PROJECT_DIRECTORY, PYTHON} from './paths';

/** Fills the variables that are not set from .env, then from .env.example. */
export function loadEnvironment(): void {
  for (const name of ['.env', '.env.example']) {
    const filepath = path.join(PROJECT_DIRECTORY, name);
    if (fs.existsSync(filepath)) {
      process.loadEnvFile(filepath);
    }
  }
}

export function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Runs a module of dev/backend, and exits if it fails. */
export function runPythonModule(moduleName: string): void {
  if (!fs.existsSync(PYTHON)) {
    exitWithError(`${PYTHON} is missing. Run \`poetry -P server install\`.`);
  }
  const {status} = spawnSync(PYTHON, ['-m', `dev.backend.${moduleName}`], {
    cwd: PROJECT_DIRECTORY,
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(1);
  }
}
