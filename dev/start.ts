/** `npm run dev`: prepares the database, then runs every development process. */
import {randomBytes} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {setTimeout} from 'node:timers/promises';

import concurrently from 'concurrently';
import getPort from 'get-port';

import {exitWithError, loadEnvironment, runPythonModule} from './environment';
import logins from './logins.json';
import {PROJECT_DIRECTORY} from './paths';

const PORT_VARIABLES = ['API_PORT', 'METRO_PORT', 'PREVIEW_PORT', 'SMTP_PORT'];

const PROCESSES = {
  api: 'server/.venv/bin/uvicorn --factory berm.main:create_app --host $API_HOST --port $API_PORT --reload --reload-dir server/berm --timeout-graceful-shutdown 2 --ws-per-message-deflate false',
  // arq exits with an error when it loses Redis.
  worker:
    'until server/.venv/bin/arq berm.worker.WorkerSettings --custom-log-dict dev.backend.worker_logs.LOG_CONFIG; do sleep 2; done',
  mail: 'server/.venv/bin/python -u -m aiosmtpd --nosetuid --listen 127.0.0.1:$SMTP_PORT --class dev.backend.mail.MailPrinter',
  metro: 'react-native start --port $METRO_PORT --no-interactive',
  preview: 'metro serve --config dev/metro.config.js --port $PREVIEW_PORT',
};

async function requireFreePorts() {
  for (const name of PORT_VARIABLES) {
    const port = Number(process.env[name]);
    if ((await getPort({port})) !== port) {
      exitWithError(
        `Port ${port} is in use. Stop its process, or set ${name} to another port.`,
      );
    }
  }
}

function readOrCreateSecret(filepath: string): string {
  if (!fs.existsSync(filepath)) {
    fs.writeFileSync(filepath, randomBytes(32).toString('hex'), {mode: 0o600});
  }
  return fs.readFileSync(filepath, 'utf8');
}

/** Each database has its own files and Redis keys, so that runs can overlap. */
function setServerDefaults() {
  const {env} = process;
  const databaseName = path.basename(env.DATABASE_URL!.split('?')[0]);
  const dataDirectory = path.join(PROJECT_DIRECTORY, '.dev-data', databaseName);
  fs.mkdirSync(path.join(dataDirectory, 'media'), {recursive: true});

  env.MEDIA_DIRECTORY ??= path.join(dataDirectory, 'media');
  env.JWT_SECRET ??= readOrCreateSecret(path.join(dataDirectory, 'jwt-secret'));
  env.REDIS_KEY_PREFIX ??= databaseName;
  env.PUBLIC_URL ??= `http://localhost:${env.API_PORT}`;
  env.SMTP_URL ??= `smtp://127.0.0.1:${env.SMTP_PORT}`;
  env.CORS_ORIGINS ??= JSON.stringify(
    ['localhost', '127.0.0.1'].map(
      host => `http://${host}:${env.PREVIEW_PORT}`,
    ),
  );
}

async function waitUntilListening(port: string | undefined) {
  while (!(await fetch(`http://localhost:${port}/status`).catch(() => null))) {
    await setTimeout(500, undefined, {ref: false});
  }
}

function printAddresses() {
  const {env} = process;
  const emails = Object.values(logins.accounts).map(account => account.email);
  console.log(`
  Preview   http://localhost:${env.PREVIEW_PORT}
  API       ${env.PUBLIC_URL}
  Metro     http://localhost:${env.METRO_PORT} (for phones)
  Mail      ${env.SMTP_URL} (printed here)
  Logins    ${emails.join(', ')}
  Password  ${logins.password}

  Ctrl-C stops everything.
`);
}

async function main() {
  loadEnvironment();
  await requireFreePorts();
  setServerDefaults();
  runPythonModule('prepare');

  const {result} = concurrently(
    Object.entries(PROCESSES).map(([name, command]) => ({name, command})),
    {
      killOthersOn: ['failure', 'success'],
      prefixColors: ['auto'],
      padPrefix: true,
    },
  );
  // The addresses come last, so that the start-up banners do not hide them.
  Promise.all(
    [process.env.METRO_PORT, process.env.PREVIEW_PORT].map(waitUntilListening),
  ).then(printAddresses);
  await result.catch(() => process.exit(1));
}

main();
