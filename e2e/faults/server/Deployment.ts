import {execFile} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {Agent} from 'node:http';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import axios, {type AxiosAdapter, AxiosHeaders} from 'axios';
import {Backend} from '../../../dev/stack/backend';
import {createTemporaryDatabase, REDIS_URL} from '../../../dev/stack/databases';
import {probePort} from '../../../dev/stack/ports';
import {ProcessGroup} from '../../../dev/stack/processes';
import {waitUntil} from '../waitUntil';
import {MailSink} from './MailSink';

export const runProgram = promisify(execFile);

const sendHttpRequest = axios.getAdapter('http');
const httpAgent = new Agent({keepAlive: true});

export interface DeploymentOptions {
  databaseUrl: string;
  redisUrl: string;
  /** Each instance is one API process and one worker. */
  instanceCount: number;
}

/** The server's processes on one database, broker, media store and mail sink. */
export class Deployment {
  readonly instances: Backend[] = [];
  readonly mailSink = new MailSink();
  /** The log lines with level `error`. */
  readonly errorLines: string[] = [];
  readonly dataDirectory = mkdtempSync(path.join(tmpdir(), 'ronda-faults-'));
  private requestCount = 0;

  constructor(readonly options: DeploymentOptions) {}

  get firstInstance(): Backend {
    return this.instances[0]!;
  }

  /** Sends each request to the next instance, as a load balancer does. */
  readonly sendRequest: AxiosAdapter = config => {
    const index = this.requestCount++ % this.instances.length;
    return sendHttpRequest({
      ...config,
      baseURL: this.instances[index]!.apiUrl,
      // The adapter writes the multipart boundary here, and a request may be sent twice.
      headers: new AxiosHeaders(config.headers),
      httpAgent,
      maxRedirects: 0,
      proxy: false,
    });
  };

  async createInstances(): Promise<void> {
    const smtpPort = await this.mailSink.startListening();
    while (this.instances.length < this.options.instanceCount) {
      this.instances.push(this.buildInstance(await probePort(), smtpPort));
    }
    this.firstInstance.runCommand(['migrate']);
    await this.startProcesses();
  }

  async startProcesses(): Promise<void> {
    this.instances.forEach(instance => instance.startWorker());
    await Promise.all(this.instances.map(instance => instance.startApi()));
  }

  async stopProcesses(): Promise<void> {
    await Promise.all(this.instances.map(({processes}) => processes.stopAll()));
  }

  /** Sends SIGKILL to a worker, its pool processes and its scheduler. */
  async killWorker({environment, processes}: Backend): Promise<void> {
    const parentId = readFileSync(environment.CELERY_WORKER_PIDFILE!, 'utf8');
    const {stdout} = await runProgram('pgrep', ['-P', parentId.trim()]);
    const parentExit = processes.stopProcess('worker', 'SIGKILL');
    for (const childId of stdout.trim().split('\n')) {
      process.kill(Number(childId), 'SIGKILL');
    }
    await parentExit;
  }

  async runSql(statement: string): Promise<string> {
    const {stdout} = await runProgram('psql', [
      '--no-psqlrc',
      '--tuples-only',
      `--command=${statement}`,
      this.options.databaseUrl,
    ]);
    return stdout.trim();
  }

  /** Evaluates a boolean SQL expression. */
  async checkCondition(expression: string): Promise<boolean> {
    return (await this.runSql(`SELECT ${expression}`)) === 't';
  }

  waitForEmptyOutbox(): Promise<void> {
    return waitUntil('the outbox is empty', () =>
      this.checkCondition(
        "NOT EXISTS (SELECT FROM outbox_mails WHERE state = 'pending')",
      ),
    );
  }

  async deleteInstances(): Promise<void> {
    await this.stopProcesses();
    rmSync(this.dataDirectory, {recursive: true, force: true});
  }

  private buildInstance(apiPort: number, smtpPort: number): Backend {
    const {dataDirectory, options} = this;
    return new Backend({
      processes: new ProcessGroup({
        onOutputLine: line => {
          if (line.includes('"level": "error"')) {
            this.errorLines.push(line);
          }
        },
        onUnexpectedExit: name => console.error(`The ${name} process exited.`),
      }),
      databaseUrl: options.databaseUrl,
      dataDirectory,
      taskQueue: path.basename(dataDirectory),
      ports: {api: apiPort, smtp: smtpPort, mail: 0},
      settings: {
        CELERY_WORKER_PIDFILE: path.join(dataDirectory, `${apiPort}.pid`),
        REDIS_URL: options.redisUrl,
        RONDA_BCRYPT_COST: '4',
        RONDA_IP_RATE_LIMIT: '1000000',
      },
      // A connection that closes just as it is reused would be a fault that no seed chose.
      uvicornArgs: ['--timeout-keep-alive=3600'],
    });
  }
}

/** Starts a deployment for the duration of `runTask`. */
async function withDeployment<Result>(
  options: DeploymentOptions,
  runTask: (deployment: Deployment) => Promise<Result>,
): Promise<Result> {
  const deployment = new Deployment(options);
  try {
    await deployment.createInstances();
    return await runTask(deployment);
  } finally {
    await deployment.deleteInstances();
  }
}

/** Like `withDeployment`, in a new database on the development PostgreSQL and Redis. */
export async function withTemporaryDeployment<Result>(
  instanceCount: number,
  runTask: (deployment: Deployment) => Promise<Result>,
): Promise<Result> {
  const {url: databaseUrl, dropDatabase} = createTemporaryDatabase();
  const options = {databaseUrl, redisUrl: REDIS_URL, instanceCount};
  return withDeployment(options, runTask).finally(dropDatabase);
}
