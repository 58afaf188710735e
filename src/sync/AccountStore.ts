import pLimit from 'p-limit';
import {BehaviorSubject} from 'rxjs';
import type {Api} from '../api/createApi';
import type {LocalDatabase} from '../database/LocalDatabase';
import {saveSetting} from '../database/settings';
import type {Account, Language, MembershipStatus} from '../types';

export interface StoredAccount {
  account: Account;
  unsentLanguage: Language | null;
}

export function listCompanyIds(
  account: Account,
  status: MembershipStatus,
): string[] {
  return account.memberships
    .filter(membership => membership.status === status)
    .map(membership => membership.companyId);
}

/** The last answer of `GET /me`, with a language that was chosen offline applied. */
export class AccountStore {
  readonly account: BehaviorSubject<Account>;
  private unsentLanguage: Language | null;
  /** Keeps a slow response from overwriting a newer one. */
  private readonly runInOrder = pLimit(1);

  constructor(
    private readonly database: LocalDatabase,
    private readonly api: Api,
    stored: StoredAccount,
  ) {
    this.unsentLanguage = stored.unsentLanguage;
    this.account = new BehaviorSubject(
      this.applyUnsentLanguage(stored.account),
    );
  }

  async setLanguage(language: Language): Promise<void> {
    this.unsentLanguage = language;
    this.account.next(this.applyUnsentLanguage(this.account.value));
    await saveSetting(this.database, 'unsentLanguage', language);
  }

  refreshAccount(signal?: AbortSignal): Promise<Account> {
    return this.runInOrder(async () => {
      const {client} = this.api;
      const language = this.unsentLanguage;
      const {data: account} = await (language
        ? client.updateProfile({language}, {signal})
        : client.getAccount({signal}));
      if (account.user.id !== this.account.value.user.id) {
        throw new Error(`GET /me returned another user: ${account.user.id}`);
      }
      if (language === this.unsentLanguage) {
        this.unsentLanguage = null;
      }
      this.account.next(this.applyUnsentLanguage(account));
      // A full disk must not stop the sync from sending what is queued.
      await this.saveAccount(account, language !== null).catch(console.warn);
      return account;
    });
  }

  private async saveAccount(
    account: Account,
    hasSentLanguage: boolean,
  ): Promise<void> {
    await saveSetting(this.database, 'account', account);
    if (hasSentLanguage) {
      await saveSetting(this.database, 'unsentLanguage', this.unsentLanguage);
    }
  }

  private applyUnsentLanguage(account: Account): Account {
    const language = this.unsentLanguage;
    return language ? {...account, user: {...account.user, language}} : account;
  }
}
