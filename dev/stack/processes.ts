import {type ChildProcess, spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {createInterface} from 'node:readline';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const STOP_TIMEOUT_MS = 5000;

export interface ProcessOptions {
  name: string;
  command: string;
  args: string[];
  environment: Record<string, string>;
}

interface ProcessGroupOptions {
  onOutputLine: (line: string) => void;
  /** Called when a process ends without having been stopped. */
  onUnexpectedExit: (name: string) => void;
}

/** Long-running processes that share one log and stop together. */
export class ProcessGroup {
  private readonly processesByName = new Map<string, ChildProcess>();

  constructor(private readonly options: ProcessGroupOptions) {}

  startProcess({name, command, args, environment}: ProcessOptions): void {
    const child = spawn(command, args, {
      cwd: PROJECT_DIRECTORY,
      env: {...process.env, ...environment},
      stdio: ['ignore', 'pipe', 'pipe'],
    });
    for (const stream of [child.stdout, child.stderr]) {
      createInterface(stream).on('line', line =>
        this.options.onOutputLine(`[${name}] ${line}`),
      );
    }
    child.on('close', () => {
      if (this.processesByName.get(name) === child) {
        this.processesByName.delete(name);
        this.options.onUnexpectedExit(name);
      }
    });
    this.processesByName.set(name, child);
  }

  async stopProcess(
    name: string,
    signal: NodeJS.Signals = 'SIGTERM',
  ): Promise<void> {
    const child = this.processesByName.get(name);
    this.processesByName.delete(name);
    if (!child?.kill(signal)) {
      return;
    }
    const killTimer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
    await once(child, 'exit');
    clearTimeout(killTimer);
  }

  async stopAll(): Promise<void> {
    await Promise.all(
      [...this.processesByName.keys()].map(name => this.stopProcess(name)),
    );
  }
}

export function getNodeExecutable(name: string): string {
  return path.join(PROJECT_DIRECTORY, 'node_modules/.bin', name);
}
