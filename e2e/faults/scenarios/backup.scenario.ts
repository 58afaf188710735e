import assert from 'node:assert/strict';
import {it} from 'node:test';
import {ADMIN_ACTIONS} from '../actions/administration';
import {DEVICE_FAULTS} from '../actions/deviceFaults';
import {LOG_VISIT, WORK_ACTIONS} from '../actions/work';
import {withSimulatedRuntime} from '../runSeeds';
import {type Deployment, withTemporaryDeployment} from '../server/Deployment';
import {loseAllData, runDocumentedCommands} from './backup';
import {SimulationGroup} from './SimulationGroup';

/** No member is removed, because that member's phone would drop its copies. */
const ACTIONS = [...WORK_ACTIONS, ...ADMIN_ACTIONS, ...DEVICE_FAULTS];

async function countVisits(deployment: Deployment): Promise<number> {
  return Number(await deployment.runSql('SELECT count(*) FROM visits'));
}

async function restoreOldBackup(
  deployment: Deployment,
  companies: SimulationGroup,
) {
  await companies.setUpCompanies();
  await companies.runSteps(4, [LOG_VISIT]);
  await companies.endFaults();
  await Promise.all([
    companies.runSteps(10, ACTIONS),
    runDocumentedCommands(deployment, 'Back up'),
  ]);
  await companies.runSteps(50, ACTIONS);
  await companies.endFaults();
  const acknowledgedVisitCount = await countVisits(deployment);

  await loseAllData(deployment);
  await runDocumentedCommands(deployment, 'Restore');
  assert((await countVisits(deployment)) < acknowledgedVisitCount);
  await deployment.startProcesses();
  await companies.runSteps(20, ACTIONS);

  await companies.checkOutcomes();
}

it('gets back from the phones what a restored backup lacks', () =>
  withTemporaryDeployment(1, deployment => {
    const companies = new SimulationGroup(deployment, [1, 2, 3, 4]);
    return withSimulatedRuntime(() =>
      restoreOldBackup(deployment, companies),
    ).finally(() => companies.erasePhones());
  }));
