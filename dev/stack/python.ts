import {spawnSync} from 'node:child_process';
import path from 'node:path';
import {PROJECT_DIRECTORY} from './processes';

let cachedExecutable: string | undefined;

/** Returns the interpreter of the server's Poetry environment. */
export function getPythonExecutable(): string {
  if (cachedExecutable === undefined) {
    const result = spawnSync(
      'poetry',
      ['-C', 'server', 'env', 'info', '--executable'],
      {
        cwd: PROJECT_DIRECTORY,
        encoding: 'utf8',
      },
    );
    if (result.error) {
      throw new Error(
        'Poetry is missing. Install Python 3.11 and run: pipx install poetry',
      );
    }
    if (result.status !== 0) {
      throw new Error(
        "The server's packages are missing. Run: (cd server && poetry install)",
      );
    }
    cachedExecutable = path.resolve(
      PROJECT_DIRECTORY,
      'server',
      result.stdout.trim(),
    );
  }
  return cachedExecutable;
}

/** Runs `python -m ...args` to its end. Returns its output, or throws its error output. */
export function runPythonModule(
  args: string[],
  environment: Record<string, string> = {},
): string {
  const result = spawnSync(getPythonExecutable(), ['-m', ...args], {
    cwd: PROJECT_DIRECTORY,
    env: {...process.env, ...environment},
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (result.status !== 0) {
    throw (
      result.error ?? new Error(result.stderr.trim() || result.stdout.trim())
    );
  }
  return result.stdout;
}
