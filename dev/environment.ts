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

export function requireServerPackages(): void {
  if (!fs.existsSync(PYTHON)) {
    exitWithError(`${PYTHON} is missing. Run \`poetry -P server install\`.`);
  }
}
