import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {after, afterEach, before, beforeEach, it} from 'node:test';
import {probePort} from '../../../dev/stack/ports';
import {LOG_VISIT, WORK_ACTIONS} from '../actions/work';
import {checkMail, removeRepeatedDeliveries} from '../checks/checkMail';
import {Deployment} from '../server/Deployment';
import {PrivatePostgres} from '../server/PrivatePostgres';
import {PrivateRedis} from '../server/PrivateRedis';
import {waitUntil} from '../waitUntil';
import {SimulationGroup} from './SimulationGroup';

const STEP_COUNT = 12;
const MAX_VISIT_COUNT = 200;

let postgres: PrivatePostgres;
let redis: PrivateRedis;
let deployment: Deployment;
let companies: SimulationGroup;

before(async () => {
  postgres = new PrivatePostgres(await probePort());
  await postgres.createCluster();
  redis = new PrivateRedis(await probePort());
  await redis.startServer();
  deployment = new Deployment({
    databaseUrl: postgres.url,
    redisUrl: redis.url,
    instanceCount: 1,
  });
  await deployment.createInstances();
});

after(async () => {
  await deployment?.deleteInstances();
  await redis?.killServer();
  await postgres.deleteCluster();
});

beforeEach(async () => {
  companies = new SimulationGroup(deployment, [1, 2, 3]);
  await companies.setUpCompanies();
  await companies.runSteps(STEP_COUNT, WORK_ACTIONS);
});

afterEach(() => companies.erasePhones());

async function logVisitsUntil(event: Promise<unknown>) {
  let hasOccurred = false;
  const markOccurred = () => (hasOccurred = true);
  event.then(markOccurred, markOccurred);
  for (let count = 0; count < MAX_VISIT_COUNT && !hasOccurred; count++) {
    await companies.runSteps(1, [LOG_VISIT]);
  }
  await event;
}

/** Calls `causeOutage` while a push has inserted its visit but not yet its follow-up. */
async function interruptWrite(causeOutage: () => Promise<void>) {
  const psql = spawn('psql', ['--no-psqlrc', '--quiet', postgres.url]);
  psql.stdin.write('BEGIN; LOCK follow_ups IN SHARE MODE; SELECT 1;\n');
  await once(psql.stdout, 'data');

  const isInsertBlocked = () =>
    deployment.checkCondition(
      `EXISTS (SELECT FROM pg_stat_activity
       WHERE wait_event = 'relation' AND query LIKE 'INSERT INTO follow_ups%')`,
    );
  await logVisitsUntil(
    waitUntil('a push waits for the lock', isInsertBlocked)
      .then(causeOutage)
      .finally(() => psql.stdin.end()),
  );
}

async function assertNothingIsLost({canRepeatMail = false} = {}) {
  await companies.runSteps(STEP_COUNT, WORK_ACTIONS);
  const expectedMails = await companies.checkOutcomes();
  await deployment.waitForEmptyOutbox();

  const {deliveries} = deployment.mailSink;
  for (const expectedMail of expectedMails) {
    checkMail(
      canRepeatMail ? removeRepeatedDeliveries(deliveries) : deliveries,
      expectedMail,
    );
  }
}

it('loses nothing when the API is killed in the middle of a write', async () => {
  const instance = deployment.firstInstance;

  await interruptWrite(() => instance.processes.stopProcess('api', 'SIGKILL'));
  await companies.runSteps(STEP_COUNT, WORK_ACTIONS);
  await instance.startApi();

  await assertNothingIsLost();
});

it('sends each mail once when the worker is killed in the middle of one', async () => {
  const instance = deployment.firstInstance;
  const stalledSender = deployment.mailSink.stallNextSender();

  await logVisitsUntil(stalledSender);
  // The other pool process must not be between a delivery and its commit.
  await waitUntil('only the stalled mail is left', () =>
    deployment.checkCondition(
      "(SELECT count(*) = 1 FROM outbox_mails WHERE state = 'pending')",
    ),
  );
  await deployment.killWorker(instance);
  await companies.runSteps(STEP_COUNT, WORK_ACTIONS);
  instance.startWorker();

  await assertNothingIsLost();
});

it('loses nothing when PostgreSQL crashes in the middle of a write', async () => {
  await interruptWrite(() => postgres.crashServer());
  await companies.runSteps(STEP_COUNT, WORK_ACTIONS);
  await postgres.startServer();

  await assertNothingIsLost({canRepeatMail: true});
});

it('syncs without Redis, and sends the mail once Redis is back', async () => {
  await redis.killServer();
  await companies.runSteps(STEP_COUNT, [LOG_VISIT]);
  const expectedMails = await companies.checkOutcomes();

  await redis.startServer();
  await deployment.waitForEmptyOutbox();

  for (const expectedMail of expectedMails) {
    checkMail(deployment.mailSink.deliveries, expectedMail);
  }
});
