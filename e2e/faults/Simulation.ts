import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import path from 'node:path';
import {isAxiosError} from 'axios';
import {StorageFullError} from '../../src/services';
import type {Action, ActionContext} from './actions/context';
import {finishOpenDrafts} from './actions/drafts';
import {countBadResultRevisions, type ExpectedMail} from './checks/checkMail';
import {checkPhone} from './checks/checkPhone';
import {checkServer} from './checks/checkServer';
import {fetchServerState, type ServerState} from './checks/serverState';
import {type Company, createCompany} from './company';
import type {DisabledRule} from './disabledRules';
import {Expectations} from './Expectations';
import {Network} from './Network';
import {SimulatedPhone} from './phone/SimulatedPhone';
import {Random} from './Random';
import {describeUnsentWork, restoreAccess, syncUntilStable} from './recovery';
import type {Deployment} from './server/Deployment';

const MAX_DELIVERIES_PER_STEP = 4;

export interface SimulationEvent {
  name: string;
  detail: string;
}

/** One company of three phones, whose actions and faults follow from a seed. */
export class Simulation {
  readonly events: SimulationEvent[] = [];
  readonly expectations = new Expectations();
  private readonly network: Network;
  private readonly phones: SimulatedPhone[];
  private readonly mailDomain = `${randomUUID()}.example.com`;
  private company!: Company;
  private stepCount = 0;

  constructor(
    private readonly deployment: Deployment,
    readonly seed: number,
    disabledRule?: DisabledRule,
  ) {
    this.network = new Network(deployment.sendRequest, (name, detail) =>
      this.events.push({name, detail}),
    );
    this.phones = ['admin', 'morgan', 'ana'].map(name => {
      const email = `${name}@${this.mailDomain}`;
      return new SimulatedPhone({
        name,
        email,
        directory: path.join(deployment.dataDirectory, email),
        httpAdapter: this.network.createAdapter(name),
        disabledRule,
      });
    });
  }

  async setUpCompany(): Promise<void> {
    this.company = await createCompany({
      admin: this.phones[0]!,
      members: this.phones.slice(1),
      followUpEmail: `office@${this.mailDomain}`,
    });
  }

  /** Each step performs one of `actions` on one phone, then moves some network traffic. */
  async runSteps(stepCount: number, actions: Action[]): Promise<void> {
    this.network.isReliable = false;
    for (let index = 0; index < stepCount; index++) {
      const random = this.createRandom();
      await this.performAction(
        random.drawWeightedItem(actions.map(action => [action, action.weight])),
        random,
      );
      const deliveryCount = random.drawInteger(MAX_DELIVERIES_PER_STEP + 1);
      // Several instances serve their requests at the same time.
      const {instanceCount} = this.deployment.options;
      for (let count = 0; count < deliveryCount; count += instanceCount) {
        await this.network.deliverMessages(random, instanceCount);
      }
    }
  }

  /** Ends every fault, finishes the drafts, and syncs until nothing changes. */
  async endFaults(): Promise<void> {
    for (const phone of this.phones) {
      phone.process.remainingCheckpointCount = Infinity;
      phone.freeDiskSpace();
      phone.isOnline.set(false);
    }
    await this.network.becomeReliable(this.createRandom());
    for (const phone of this.phones) {
      await phone.openApp();
      await finishOpenDrafts(this.buildContext(phone));
    }
    await syncUntilStable(this.phones);
  }

  /** Ends the faults and checks the result. Mail is checked later, once it has been sent. */
  async checkOutcome(): Promise<ExpectedMail> {
    const {company, expectations, phones} = this;
    await this.endFaults();
    let server = await this.checkPhones();
    // Work that was refused for lack of access must still be there when access returns.
    if ((await describeUnsentWork(phones)).length > 0) {
      this.events.push({name: restoreAccess.name, detail: ''});
      await restoreAccess(company, phone => this.buildContext(phone));
      assert.deepEqual(await describeUnsentWork(phones), []);
      server = await this.checkPhones();
    }
    await checkServer(server, company, expectations);
    return {
      followUpEmail: company.followUpEmail,
      badResultMailCount: countBadResultRevisions(server),
    };
  }

  async erasePhones(): Promise<void> {
    await Promise.all(this.phones.map(phone => phone.erasePhone()));
  }

  private async performAction(
    {perform, permission}: Action,
    random: Random,
  ): Promise<void> {
    const phone = random.drawItem(
      this.phones.filter(each => !permission || each.hasPermission(permission)),
    );
    if (!phone) {
      return;
    }
    const logEvent = (name: string) =>
      this.events.push({name, detail: phone.name});
    if (phone.process.isKilled) {
      logEvent('relaunchAfterKill');
    }
    await phone.openApp();
    logEvent(perform.name);
    try {
      await phone.runInApp(() => perform(this.buildContext(phone, random)));
    } catch (error) {
      // The screens show these two kinds of failure to the user.
      if (!(error instanceof StorageFullError || isAxiosError(error))) {
        throw error;
      }
      logEvent(error.name);
    }
  }

  private async checkPhones(): Promise<ServerState> {
    const server = await fetchServerState(this.company);
    for (const phone of this.phones) {
      await checkPhone(server, phone);
    }
    return server;
  }

  /** A sequence for each step keeps a difference in one step from shifting all later ones. */
  private createRandom(): Random {
    return new Random(`${this.seed}:${this.stepCount++}`);
  }

  private buildContext(
    phone: SimulatedPhone,
    random = this.createRandom(),
  ): ActionContext {
    const {company, expectations} = this;
    return {company, expectations, phone, random};
  }
}
