// Usage: npm run test:faults -- [SEED | FIRST-LAST] [--steps N] [--instances N]
//        [--disable-rule NAME] [--trace]
import {parseArgs} from 'node:util';
import {DISABLED_RULES} from './disabledRules';
import {runSeeds} from './runSeeds';
import {type Deployment, withTemporaryDeployment} from './server/Deployment';
import type {Simulation} from './Simulation';

const DEFAULT_SEED_RANGE = '1-10';
const PROGRESS_INTERVAL = 50;

function parseSeedRange(text: string): number[] {
  const [, first, last = first] = /^(\d+)(?:-(\d+))?$/.exec(text) ?? [];
  const seedCount = Number(last) - Number(first) + 1;
  if (!(seedCount > 0)) {
    throw new Error(`Expected a seed or a range such as 1-100, not "${text}".`);
  }
  return Array.from({length: seedCount}, (_, index) => Number(first) + index);
}

function parseCount(optionName: string, text: string): number {
  if (!/^[1-9]\d*$/.test(text)) {
    throw new Error(
      `--${optionName} must be a positive integer, not "${text}".`,
    );
  }
  return Number(text);
}

function parseOptions() {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      steps: {type: 'string', default: '80'},
      instances: {type: 'string', default: '1'},
      'disable-rule': {type: 'string'},
      trace: {type: 'boolean'},
    },
  });
  const {steps, instances, 'disable-rule': ruleName, trace} = values;
  const ruleNames = Object.keys(DISABLED_RULES);
  if (ruleName !== undefined && !ruleNames.includes(ruleName)) {
    throw new Error(`--disable-rule must be ${ruleNames.join(' or ')}.`);
  }
  return {
    seeds: parseSeedRange(positionals.join(' ') || DEFAULT_SEED_RANGE),
    stepCount: parseCount('steps', steps),
    instanceCount: parseCount('instances', instances),
    disabledRule: ruleName ? DISABLED_RULES[ruleName] : undefined,
    isTracing: trace,
    replayFlags: [
      `--steps ${steps} --instances ${instances} --trace`,
      ...(ruleName ? [`--disable-rule ${ruleName}`] : []),
    ].join(' '),
  };
}

function addCounts(counts: Map<string, number>, names: string[]): void {
  names.forEach(name => counts.set(name, (counts.get(name) ?? 0) + 1));
}

function formatCounts(counts: Map<string, number>): string {
  return Array.from(counts, entry => entry.join(' '))
    .sort()
    .join(', ');
}

/** Resolves with whether every seed passed and the server logged no error. */
async function reportSeeds(
  deployment: Deployment,
  options: ReturnType<typeof parseOptions>,
): Promise<boolean> {
  const {seeds, isTracing, replayFlags} = options;
  const eventCounts = new Map<string, number>();
  const workCounts = new Map<string, number>();
  const failedSeeds: number[] = [];
  let endedCount = 0;

  function onSeedEnd({seed, events, expectations}: Simulation): void {
    if (isTracing) {
      events.forEach(({name, detail}) => console.log(seed, name, detail));
    }
    addCounts(
      eventCounts,
      events.map(event => event.name),
    );
    addCounts(
      workCounts,
      Array.from(expectations.savedMarkers, marker => marker.split(' ')[0]!),
    );
    if (++endedCount % PROGRESS_INTERVAL === 0) {
      console.log(`Ran ${endedCount} of ${seeds.length} seeds.`);
    }
  }

  function onFailure(seed: number, error: unknown): void {
    failedSeeds.push(seed);
    console.error(`Seed ${seed} failed: ${(error as Error).stack}`);
    console.error(`Replay it: npm run test:faults -- ${seed} ${replayFlags}\n`);
  }

  await runSeeds(deployment, seeds, {...options, onSeedEnd, onFailure});
  const {errorLines, mailSink} = deployment;
  workCounts.set('mail', mailSink.deliveries.length);
  errorLines.forEach(line => console.error(line));
  console.log(`Events: ${formatCounts(eventCounts)}`);
  console.log(`Checked: ${formatCounts(workCounts)}`);
  console.log(
    `${seeds.length - failedSeeds.length} of ${seeds.length} seeds passed.`,
    `The server logged ${errorLines.length} errors.`,
  );
  return failedSeeds.length === 0 && errorLines.length === 0;
}

async function main(): Promise<void> {
  const options = parseOptions();
  const hasPassed = await withTemporaryDeployment(
    options.instanceCount,
    deployment => reportSeeds(deployment, options),
  );
  process.exitCode = hasPassed ? 0 : 1;
}

// This stands if the event loop empties while a simulation is still waiting.
process.exitCode = 1;
main().catch((error: Error) => console.error(error.message));
