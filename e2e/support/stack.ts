import {spawn} from 'node:child_process';
import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import readline from 'node:readline';

import express from 'express';

import {createPageServer} from '../../dev/pageServer';
import {PROJECT_DIRECTORY, PYTHON} from '../../dev/paths';

/** The processes of one Playwright worker, each on a free port. */
export interface Stack {
  previewUrl: string;
  apiUrl: string;
  controlUrl: string;
  stop(): Promise<void>;
}

export async function startStack(): Promise<Stack> {
  const previewApp = express();
  const previewServer = previewApp.listen(0, '127.0.0.1');
  await once(previewServer, 'listening');
  const previewUrl = `http://127.0.0.1:${(previewServer.address() as AddressInfo).port}`;

  const backend = spawn(PYTHON, ['-m', 'e2e.support.control', previewUrl], {
    cwd: PROJECT_DIRECTORY,
    stdio: ['pipe', 'pipe', 'pipe'],
  });
  backend.stderr.pipe(process.stderr);
  const exited = once(backend, 'exit');
  const lines = readline.createInterface(backend.stdout);
  const {value: addressLine} = await lines[Symbol.asyncIterator]().next();
  if (!addressLine) {
    previewServer.close();
    throw new Error(
      'e2e.support.control exited before it printed its addresses',
    );
  }
  const {apiUrl, controlUrl} = JSON.parse(addressLine);

  previewApp.get('/dev/preview.bundle', (_request, response) =>
    response.sendFile(process.env.PREVIEW_BUNDLE_PATH!),
  );
  previewApp.use(createPageServer(apiUrl));

  async function stop() {
    previewServer.close();
    backend.stdin.end();
    await exited;
  }

  return {previewUrl, apiUrl, controlUrl, stop};
}
