// `npm run dev`: the API, the worker, the mail sink, Metro and the browser preview.
import path from 'node:path';
import {Backend, checkPrerequisites} from './stack/backend';
import {createDevelopmentDatabase, DATABASE_URL} from './stack/databases';
import {LOOPBACK_HOST, probePort, waitForUrl} from './stack/ports';
import {
  getNodeExecutable,
  ProcessGroup,
  PROJECT_DIRECTORY,
} from './stack/processes';
import testLogins from './testLogins.json';

/** The interface of the two servers that a phone needs: the API and Metro. */
const PHONE_HOST = process.env.RONDA_DEV_HOST ?? LOOPBACK_HOST;

/** The server's info records and Metro's progress bars, which would bury the addresses. */
const ROUTINE_OUTPUT = /"level": "info"|[▓░]/;

const processes = new ProcessGroup({
  onOutputLine: line => {
    if (!ROUTINE_OUTPUT.test(line)) {
      console.log(line);
    }
  },
  onUnexpectedExit: name => void stopStack(`The ${name} process exited.`),
});

async function stopStack(errorMessage?: string): Promise<never> {
  if (errorMessage) {
    console.error(errorMessage);
  }
  await processes.stopAll();
  process.exit(errorMessage ? 1 : 0);
}

async function readPort(
  variableName: string,
  defaultPort: number,
): Promise<number> {
  const port = Number(process.env[variableName] ?? defaultPort);
  try {
    return await probePort(port);
  } catch {
    throw new Error(
      `Port ${port} is not available. Stop what uses it, or set ${variableName}.`,
    );
  }
}

async function startBackend(ports: {
  api: number;
  smtp: number;
  mail: number;
}): Promise<Backend> {
  checkPrerequisites();
  createDevelopmentDatabase();
  const backend = new Backend({
    processes,
    databaseUrl: DATABASE_URL,
    dataDirectory: path.join(PROJECT_DIRECTORY, '.data'),
    taskQueue: `ronda_development_${ports.api}`,
    ports,
    uvicornArgs: [
      `--host=${PHONE_HOST}`,
      '--reload',
      '--reload-dir=server/src',
      '--log-level=warning',
    ],
  });
  console.log('Preparing the database...');
  backend.runCommand(['migrate']);
  backend.seedDatabase();
  await backend.startAll();
  return backend;
}

async function startMetro(port: number, apiUrl: string): Promise<string> {
  processes.startProcess({
    name: 'metro',
    command: getNodeExecutable('react-native'),
    args: [
      'start',
      `--host=${PHONE_HOST}`,
      `--port=${port}`,
      '--no-interactive',
    ],
    environment: {RONDA_API_URL: process.env.RONDA_API_URL ?? apiUrl},
  });
  const url = `http://${LOOPBACK_HOST}:${port}`;
  await waitForUrl(`${url}/status`);
  return url;
}

async function startPreview(port: number, apiUrl: string): Promise<string> {
  processes.startProcess({
    name: 'preview',
    command: getNodeExecutable('metro'),
    args: [
      'serve',
      '--config=dev/preview/metro.config.js',
      `--host=${LOOPBACK_HOST}`,
      `--port=${port}`,
    ],
    environment: {RONDA_API_URL: apiUrl},
  });
  const url = `http://${LOOPBACK_HOST}:${port}`;
  await waitForUrl(url);
  return url;
}

function printSummary(urlsByName: Record<string, string>): void {
  console.log('\nRonda is running. Ctrl-C stops it.\n');
  for (const [name, url] of Object.entries(urlsByName)) {
    console.log(`  ${name.padEnd(9)}${url}`);
  }
  console.log(
    '\nThe preview is built on its first load, which takes a few minutes once.',
  );
  console.log('\nTest logins:\n');
  for (const {email, password, description} of testLogins) {
    console.log(`  ${email.padEnd(24)}${password}  ${description}`);
  }
}

async function startStack(): Promise<void> {
  const metroPort = await readPort('RONDA_DEV_METRO_PORT', 8081);
  const previewPort = await readPort('RONDA_DEV_PREVIEW_PORT', 8080);
  const {apiUrl, mailUrl} = await startBackend({
    api: await readPort('RONDA_DEV_API_PORT', 8000),
    smtp: await readPort('RONDA_DEV_SMTP_PORT', 1025),
    mail: await readPort('RONDA_DEV_MAIL_PORT', 1080),
  });
  const [previewUrl, metroUrl] = await Promise.all([
    startPreview(previewPort, apiUrl),
    startMetro(metroPort, apiUrl),
  ]);
  printSummary({
    Preview: previewUrl,
    Mail: mailUrl,
    API: apiUrl,
    Metro: metroUrl,
  });
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => void stopStack());
}
startStack().catch((error: Error) => stopStack(error.message));
