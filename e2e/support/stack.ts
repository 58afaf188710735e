import {runPythonModule} from '../../dev/stack/python';

/** What the global set-up started, handed to the test workers in E2E_STACK. */
export interface Stack {
  previewUrl: string;
  apiUrl: string;
  mailUrl: string;
  environment: Record<string, string>;
}

export function getStack(): Stack {
  return JSON.parse(process.env.E2E_STACK ?? '');
}

/** Runs the `ronda` command against the tests' database and returns its output. */
export function runRondaCommand(args: string[]): string {
  return runPythonModule(['ronda', ...args], getStack().environment);
}
