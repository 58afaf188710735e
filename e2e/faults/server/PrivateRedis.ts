import {tmpdir} from 'node:os';
import {LOOPBACK_HOST} from '../../../dev/stack/ports';
import {ProcessGroup} from '../../../dev/stack/processes';
import {waitUntil} from '../waitUntil';

/** A Redis server that saves nothing, so that a restart loses every queued task. */
export class PrivateRedis {
  readonly url: string;
  private isReady = false;
  private readonly processes = new ProcessGroup({
    onOutputLine: line => {
      this.isReady ||= line.includes('Ready to accept connections');
    },
    onUnexpectedExit: () => console.error('The redis process exited.'),
  });

  constructor(private readonly port: number) {
    this.url = `redis://${LOOPBACK_HOST}:${port}/0`;
  }

  async startServer(): Promise<void> {
    const settings = {
      bind: LOOPBACK_HOST,
      port: String(this.port),
      dir: tmpdir(),
      dbfilename: `ronda-${this.port}.rdb`,
      save: '',
    };
    this.isReady = false;
    this.processes.startProcess({
      name: 'redis',
      command: 'redis-server',
      args: Object.entries(settings).flatMap(([name, value]) => [
        `--${name}`,
        value,
      ]),
      environment: {},
    });
    await waitUntil('Redis is ready', () => this.isReady);
  }

  killServer(): Promise<void> {
    return this.processes.stopProcess('redis', 'SIGKILL');
  }
}
