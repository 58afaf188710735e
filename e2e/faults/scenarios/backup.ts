import {readFileSync, rmSync} from 'node:fs';
import path from 'node:path';
import {PROJECT_DIRECTORY} from '../../../dev/stack/processes';
import {getPythonExecutable} from '../../../dev/stack/python';
import {type Deployment, runProgram} from '../server/Deployment';

/** Runs the first shell block under `heading` in docs/backup.md. */
export async function runDocumentedCommands(
  deployment: Deployment,
  heading: string,
): Promise<void> {
  const page = readFileSync(
    path.join(PROJECT_DIRECTORY, 'docs/backup.md'),
    'utf8',
  );
  const [, section = ''] = page.split(`\n## ${heading}\n`);
  const script = /```sh\n(.*?)```/s.exec(section)?.[1];
  if (!script) {
    throw new Error(`docs/backup.md has no commands under "${heading}".`);
  }
  const commandDefinition = 'ronda() { "$PYTHON" -m ronda "$@"; }';
  await runProgram('bash', ['-euc', `${commandDefinition}\n${script}`], {
    env: {
      ...process.env,
      ...deployment.firstInstance.environment,
      BACKUP_DIRECTORY: path.join(deployment.dataDirectory, 'backup'),
      PYTHON: getPythonExecutable(),
    },
  });
}

/** Stops the deployment, and leaves its database empty and its media store missing. */
export async function loseAllData(deployment: Deployment): Promise<void> {
  await deployment.stopProcesses();
  await deployment.runSql('DROP SCHEMA public CASCADE; CREATE SCHEMA public');
  rmSync(deployment.firstInstance.environment.RONDA_MEDIA_STORE!, {
    recursive: true,
  });
}
