import type {AxiosInstance} from 'axios';
import {getRonda} from '../api/generated/ronda';
import type {Billing} from './billing';

/** A purchase places an order, which becomes a plan once the operator confirms payment. */
export function createServerBilling(httpClient: AxiosInstance): Billing {
  const api = getRonda(httpClient);
  const getStatus = async () => (await api.getEntitlement()).data;
  return {
    getStatus,
    startTrial: async () => (await api.startTrial()).data,
    purchase: async plan => (await api.placeOrder({plan})).data,
    restore: getStatus,
  };
}
