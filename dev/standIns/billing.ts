import axios from 'axios';
import type {AxiosInstance} from 'axios';
import type {Billing} from '../../src/services';
import {createServerBilling} from '../../src/services/serverBilling';
import {loadCredentials} from '../../src/session/credentials';
import type {EntitlementRecord, Plan} from '../../src/types';
import {getDeviceState} from './deviceState';
import {keychainStandIn} from './keychain';

/**
 * Grants or refuses a plan through routes that only the development server
 * mounts. In the `order` state it behaves as the phone's own `Billing`.
 */
export function createFakeBilling(httpClient: AxiosInstance): Billing {
  const serverBilling = createServerBilling(httpClient);

  async function requestPlan(
    plan: Exclude<Plan, 'none'>,
  ): Promise<EntitlementRecord> {
    const {billing} = getDeviceState();
    if (billing === 'order') {
      return plan === 'trial'
        ? serverBilling.startTrial()
        : serverBilling.purchase(plan);
    }
    return (await httpClient.post(`/dev/billing/${billing}`, {plan})).data;
  }

  return {
    ...serverBilling,
    startTrial: () => requestPlan('trial'),
    purchase: requestPlan,
  };
}

export async function expireSubscription(apiUrl: string): Promise<void> {
  const credentials = await loadCredentials(keychainStandIn);
  const headers = {Authorization: `Bearer ${credentials?.token}`};
  await axios.post(`${apiUrl}/dev/billing/expire`, {}, {headers});
}
