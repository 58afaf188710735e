import assert from 'node:assert/strict';
import {it} from 'node:test';
import {DISABLED_RULES} from '../disabledRules';
import {runSeeds} from '../runSeeds';
import {withTemporaryDeployment} from '../server/Deployment';

const MAX_SEED = 100;

it('fails a check when phones ignore a reset of the pull', async () => {
  const errors: unknown[] = [];

  await withTemporaryDeployment(1, async deployment => {
    for (let seed = 1; seed <= MAX_SEED && errors.length === 0; seed++) {
      await runSeeds(deployment, [seed], {
        stepCount: 80,
        disabledRule: DISABLED_RULES['pull-reset'],
        onFailure: (_seed, error) => errors.push(error),
      });
    }
  });

  assert.match(
    String((errors[0] as Error)?.stack),
    /AssertionError.*checkPhone/s,
  );
});
