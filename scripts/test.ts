/** `npm test`: runs every check, two at a time, and lists those that failed. */
import concurrently, {type CloseEvent} from 'concurrently';

import {
  exitWithError,
  loadEnvironment,
  runPythonModule,
} from '../dev/environment';

/** The slowest script starts first, and the others take turns beside it. */
const SCRIPT_NAMES = [
  'test:e2e',
  'generate:check',
  'lint:server',
  'typecheck:server',
  'typecheck:app',
  'lint:app',
  'test:app',
  'test:server',
  'test:native',
];

loadEnvironment();
runPythonModule('services');

concurrently(
  SCRIPT_NAMES.map(name => ({name, command: `npm run --silent ${name}`})),
  {maxProcesses: 2, group: true, prefixColors: ['auto'], timings: true},
).result.then(
  () => console.log('All checks passed.'),
  (events: CloseEvent[]) => {
    const failures = events.filter(event => event.exitCode !== 0);
    exitWithError(
      `Failed: ${failures.map(event => event.command.name).join(', ')}`,
    );
  },
);
