import pLimit from 'p-limit';
import {StorageFullError} from '../../src/services';
import {ADMIN_ACTIONS, REMOVAL_ACTIONS} from './actions/administration';
import type {Action} from './actions/context';
import {DEVICE_FAULTS} from './actions/deviceFaults';
import {LOG_VISIT, WORK_ACTIONS} from './actions/work';
import {checkMail, type ExpectedMail} from './checks/checkMail';
import type {DisabledRule} from './disabledRules';
import {Random} from './Random';
import type {Deployment} from './server/Deployment';
import {Simulation} from './Simulation';

const CONCURRENT_SEED_COUNT = 3;
const WEIGHT_FACTORS = [0, 1, 1, 4] as const;
/** The shortest backoff of the sync loop. */
const MIN_RETRY_DELAY_MS = 1000;

export interface SeedOptions {
  stepCount: number;
  disabledRule?: DisabledRule;
  onSeedEnd?(simulation: Simulation): void;
  onFailure(seed: number, error: unknown): void;
}

/**
 * Runs `runTask` without the app's retry timers, which would start syncs at moments that
 * no seed repeats, and without its warnings about the full disks.
 */
export async function withSimulatedRuntime<Result>(
  runTask: () => Promise<Result>,
): Promise<Result> {
  const {setTimeout} = globalThis;
  const {warn} = console;
  globalThis.setTimeout = new Proxy(setTimeout, {
    apply: (target, receiver, args) =>
      args[1] >= MIN_RETRY_DELAY_MS
        ? target(() => {})
        : Reflect.apply(target, receiver, args),
  });
  console.warn = (...values) => {
    if (!values.some(value => value instanceof StorageFullError)) {
      warn(...values);
    }
  };
  try {
    return await runTask();
  } finally {
    globalThis.setTimeout = setTimeout;
    console.warn = warn;
  }
}

/** Each seed leaves some actions out and favors others, which reaches rare sequences sooner. */
function drawActionMix(seed: number): Action[] {
  const random = new Random(`${seed}:weights`);
  return [
    ...WORK_ACTIONS,
    ...ADMIN_ACTIONS,
    ...REMOVAL_ACTIONS,
    ...DEVICE_FAULTS,
  ].map(action => ({
    ...action,
    weight: action.weight * random.drawOption(WEIGHT_FACTORS),
  }));
}

async function runSimulation(
  simulation: Simulation,
  stepCount: number,
): Promise<ExpectedMail> {
  try {
    await simulation.setUpCompany();
    await simulation.runSteps(2, [LOG_VISIT]);
    await simulation.runSteps(stepCount, drawActionMix(simulation.seed));
    return await simulation.checkOutcome();
  } finally {
    await simulation.erasePhones();
  }
}

/** Runs each of `seeds` in a new company, several at a time. */
export async function runSeeds(
  deployment: Deployment,
  seeds: number[],
  {stepCount, disabledRule, onSeedEnd, onFailure}: SeedOptions,
): Promise<void> {
  const expectedMailBySeed = new Map<number, ExpectedMail>();
  await withSimulatedRuntime(() =>
    pLimit(CONCURRENT_SEED_COUNT).map(seeds, async seed => {
      const simulation = new Simulation(deployment, seed, disabledRule);
      try {
        expectedMailBySeed.set(
          seed,
          await runSimulation(simulation, stepCount),
        );
      } catch (error) {
        onFailure(seed, error);
      }
      onSeedEnd?.(simulation);
    }),
  );

  await deployment.waitForEmptyOutbox();
  for (const [seed, expectedMail] of expectedMailBySeed) {
    try {
      checkMail(deployment.mailSink.deliveries, expectedMail);
    } catch (error) {
      onFailure(seed, error);
    }
  }
}
