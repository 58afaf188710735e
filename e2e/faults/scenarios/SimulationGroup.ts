import type {Action} from '../actions/context';
import type {ExpectedMail} from '../checks/checkMail';
import type {Deployment} from '../server/Deployment';
import {Simulation} from '../Simulation';

/** Several companies that use one deployment at the same time. */
export class SimulationGroup {
  readonly simulations: Simulation[];

  constructor(deployment: Deployment, seeds: number[]) {
    this.simulations = seeds.map(seed => new Simulation(deployment, seed));
  }

  async setUpCompanies(): Promise<void> {
    await this.runOnEach(simulation => simulation.setUpCompany());
  }

  async runSteps(stepCount: number, actions: Action[]): Promise<void> {
    await this.runOnEach(simulation => simulation.runSteps(stepCount, actions));
  }

  async endFaults(): Promise<void> {
    await this.runOnEach(simulation => simulation.endFaults());
  }

  checkOutcomes(): Promise<ExpectedMail[]> {
    return this.runOnEach(simulation => simulation.checkOutcome());
  }

  async erasePhones(): Promise<void> {
    await this.runOnEach(simulation => simulation.erasePhones());
  }

  private runOnEach<Result>(
    runTask: (simulation: Simulation) => Promise<Result>,
  ): Promise<Result[]> {
    return Promise.all(
      this.simulations.map(simulation =>
        runTask(simulation).catch((cause: unknown) => {
          throw new Error(`Seed ${simulation.seed} failed.`, {cause});
        }),
      ),
    );
  }
}
