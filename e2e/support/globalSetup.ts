import {once} from 'node:events';
import {appendFileSync, mkdirSync, mkdtempSync, rmSync} from 'node:fs';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {tmpdir} from 'node:os';
import path from 'node:path';
import sirv from 'sirv';
import {buildPreview} from '../../dev/preview/buildPreview';
import {checkPrerequisites} from '../../dev/stack/backend';
import {LOOPBACK_HOST} from '../../dev/stack/ports';
import {PROJECT_DIRECTORY} from '../../dev/stack/processes';
import {startTemporaryBackend} from '../../dev/stack/temporaryBackend';
import type {Stack} from './stack';

const LOG_FILE = path.join(PROJECT_DIRECTORY, 'test-results/backend.log');

function appendLogLine(line: string): void {
  mkdirSync(path.dirname(LOG_FILE), {recursive: true});
  appendFileSync(LOG_FILE, `${line}\n`);
}

/** Builds the preview and starts a seeded backend, unless E2E_STACK names a running pair. */
export default async function startStack() {
  if (process.env.E2E_STACK) {
    return undefined;
  }
  checkPrerequisites();
  const previewDirectory = mkdtempSync(path.join(tmpdir(), 'ronda-preview-'));
  await buildPreview(previewDirectory);
  const previewServer = createServer(sirv(previewDirectory));
  await once(previewServer.listen(0, LOOPBACK_HOST), 'listening');
  const {port} = previewServer.address() as AddressInfo;
  const {backend, disposeBackend} = await startTemporaryBackend({
    onOutputLine: appendLogLine,
  });

  backend.seedDatabase();

  process.env.E2E_STACK = JSON.stringify({
    previewUrl: `http://${LOOPBACK_HOST}:${port}`,
    apiUrl: backend.apiUrl,
    mailUrl: backend.mailUrl,
    environment: backend.environment,
  } satisfies Stack);

  return async function stopStack() {
    previewServer.close();
    rmSync(previewDirectory, {recursive: true});
    await disposeBackend();
  };
}
