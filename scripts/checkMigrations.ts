// Runs `alembic check` on a freshly migrated database: the models and the migrations must agree.
import {execFileSync} from 'node:child_process';
import {createTemporaryDatabase} from '../dev/stack/databases';

const database = createTemporaryDatabase();
try {
  for (const args of [['upgrade', 'head'], ['check']]) {
    execFileSync('poetry', ['-C', 'server', 'run', 'alembic', ...args], {
      env: {...process.env, DATABASE_URL: database.url},
      stdio: 'inherit',
    });
  }
} finally {
  database.dropDatabase();
}
