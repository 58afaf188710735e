import path from 'node:path';
import {REDIS_URL} from './databases';
import {LOOPBACK_HOST, waitForUrl} from './ports';
import {getNodeExecutable, type ProcessGroup} from './processes';
import {getPythonExecutable, runPythonModule} from './python';

export interface BackendOptions {
  processes: ProcessGroup;
  databaseUrl: string;
  /** Holds the media store and the mail sink's messages. */
  dataDirectory: string;
  /** Keeps this backend's Celery tasks apart from others on the same Redis. */
  taskQueue: string;
  ports: {api: number; smtp: number; mail: number};
  /** Server settings that replace the defaults below. */
  settings?: Record<string, string>;
  uvicornArgs?: string[];
}

/** The API, the Celery worker and the SMTP sink, on one database. */
export class Backend {
  readonly apiUrl: string;
  readonly mailUrl: string;
  readonly processes: ProcessGroup;
  readonly environment: Record<string, string>;

  constructor(private readonly options: BackendOptions) {
    const {databaseUrl, dataDirectory, taskQueue, ports, settings} = options;
    this.apiUrl = `http://${LOOPBACK_HOST}:${ports.api}`;
    this.mailUrl = `http://${LOOPBACK_HOST}:${ports.mail}`;
    this.processes = options.processes;
    this.environment = {
      DATABASE_URL: databaseUrl,
      REDIS_URL,
      RONDA_TASK_QUEUE: taskQueue,
      RONDA_MEDIA_STORE: path.join(dataDirectory, 'media'),
      RONDA_SMTP_HOST: LOOPBACK_HOST,
      RONDA_SMTP_PORT: String(ports.smtp),
      RONDA_SMTP_SECURITY: 'none',
      RONDA_MAIL_FROM: 'Ronda <ronda@example.com>',
      RONDA_OPERATOR_EMAIL: 'operator@example.com',
      ...settings,
    };
  }

  /** Runs the `ronda` command against this backend and returns its output. */
  runCommand(args: string[]): string {
    return runPythonModule(['ronda', ...args], this.environment);
  }

  /** Adds the sample companies, unless the database already has an account. */
  seedDatabase(): void {
    runPythonModule(['dev.seed'], this.environment);
  }

  async startApi(): Promise<void> {
    const {ports, uvicornArgs = []} = this.options;
    this.startPythonProcess('api', [
      'uvicorn',
      'dev.server.app:create_dev_app',
      '--factory',
      '--no-access-log',
      '--timeout-graceful-shutdown=1',
      // Node keeps an idle socket 4 s. At the default of 5, a busy client reuses a closed one.
      '--timeout-keep-alive=120',
      `--port=${ports.api}`,
      ...uvicornArgs,
    ]);
    await waitForUrl(`${this.apiUrl}/health`);
  }

  startWorker(): void {
    this.startPythonProcess('worker', [
      'celery',
      '--app=ronda.worker:celery_app',
      '--quiet',
      'worker',
      '--beat',
      '--concurrency=2',
    ]);
  }

  async startMailSink(): Promise<void> {
    const {ports, dataDirectory} = this.options;
    this.processes.startProcess({
      name: 'mail',
      command: getNodeExecutable('maildev'),
      args: [
        `--ip=${LOOPBACK_HOST}`,
        `--smtp=${ports.smtp}`,
        `--web-ip=${LOOPBACK_HOST}`,
        `--web=${ports.mail}`,
        `--mail-directory=${path.join(dataDirectory, 'mail')}`,
        '--silent',
      ],
      environment: {},
    });
    await waitForUrl(`${this.mailUrl}/api/healthz`);
  }

  async startAll(): Promise<void> {
    this.startWorker();
    await Promise.all([this.startApi(), this.startMailSink()]);
  }

  private startPythonProcess(name: string, moduleArgs: string[]): void {
    this.processes.startProcess({
      name,
      command: getPythonExecutable(),
      args: ['-m', ...moduleArgs],
      environment: this.environment,
    });
  }
}

/** Throws one line that says what to do when a prerequisite of the server is missing. */
export function checkPrerequisites(): void {
  runPythonModule(['dev.server.prerequisites'], {REDIS_URL});
}
