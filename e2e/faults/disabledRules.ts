// Each entry defeats one rule of the sync from outside the app, to show that the checks can fail.
import type {AxiosAdapter} from 'axios';
import type {CommitBatch} from './phone/PhoneDatabase';

export interface DisabledRule {
  wrapCommit?(commitBatch: CommitBatch): CommitBatch;
  wrapHttpAdapter?(sendRequest: AxiosAdapter): AxiosAdapter;
}

export const DISABLED_RULES: Record<string, DisabledRule> = {
  // A user's action is no longer one transaction.
  'atomic-writes': {
    wrapCommit: commitBatch => async operations => {
      for (const operation of operations) {
        await commitBatch([operation]);
      }
    },
  },
  // A phone no longer drops its records when what its user may see changes.
  'pull-reset': {
    wrapHttpAdapter: sendRequest => async config => {
      const response = await sendRequest(config);
      if (config.url?.endsWith('/changes')) {
        const page = {...JSON.parse(response.data), isReset: false};
        response.data = JSON.stringify(page);
      }
      return response;
    },
  },
};
