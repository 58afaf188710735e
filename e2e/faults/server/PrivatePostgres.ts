import {execFileSync} from 'node:child_process';
import {chownSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {LOOPBACK_HOST} from '../../../dev/stack/ports';
import {runProgram} from './Deployment';

function readOutput(command: string, ...args: string[]): string {
  return execFileSync(command, args, {encoding: 'utf8'}).trim();
}

/** PostgreSQL refuses to run as root. */
function findUnprivilegedOwner() {
  if (process.getuid?.() !== 0) {
    return null;
  }
  return {
    uid: Number(readOutput('id', '-u', 'nobody')),
    gid: Number(readOutput('id', '-g', 'nobody')),
  };
}

/** A PostgreSQL cluster in a temporary directory, which a test is free to crash. */
export class PrivatePostgres {
  readonly url: string;
  private readonly directory = mkdtempSync(
    path.join(tmpdir(), 'ronda-postgres-'),
  );
  private readonly owner = findUnprivilegedOwner();
  private isRunning = false;

  constructor(private readonly port: number) {
    this.url = `postgresql://ronda@${LOOPBACK_HOST}:${port}/postgres`;
  }

  async createCluster(): Promise<void> {
    if (this.owner) {
      chownSync(this.directory, this.owner.uid, this.owner.gid);
    }
    await this.runTool('initdb', [
      '--username=ronda',
      '--auth=trust',
      '--encoding=UTF8',
      '--no-locale',
      '--no-sync',
    ]);
    await this.startServer();
  }

  async startServer(): Promise<void> {
    await this.runTool('pg_ctl', [
      'start',
      '--log=server.log',
      `--options=-h ${LOOPBACK_HOST} -p ${this.port} -k ''`,
    ]);
    this.isRunning = true;
  }

  /** Aborts every server process without a checkpoint, so the next start recovers from the WAL. */
  async crashServer(): Promise<void> {
    await this.runTool('pg_ctl', ['stop', '--mode=immediate']);
    this.isRunning = false;
  }

  async deleteCluster(): Promise<void> {
    if (this.isRunning) {
      await this.crashServer();
    }
    rmSync(this.directory, {recursive: true, force: true});
  }

  private runTool(name: string, args: string[]) {
    const {directory, owner} = this;
    return runProgram(
      path.join(readOutput('pg_config', '--bindir'), name),
      [...args, `--pgdata=${directory}`],
      {cwd: directory, ...owner},
    );
  }
}
