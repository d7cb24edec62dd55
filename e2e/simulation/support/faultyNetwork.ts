import { setTimeout as sleep } from 'node:timers/promises';

import { type AxiosAdapter, AxiosError } from 'axios';

import { httpAdapter } from './Device';
import type { Ledger } from './Ledger';
import type { Random } from './Random';

const FAULT_PERCENT = 20;
const MAX_DELIVERY_DELAY_MS = 3000;

function createNetworkError(): AxiosError {
  return new AxiosError('The simulation dropped the connection.', AxiosError.ERR_NETWORK);
}

export const dropReply: AxiosAdapter = async (request) => {
  await httpAdapter(request);
  throw createNetworkError();
};

/** `lateRequests` receives each request that is still on its way after its sender gave up. */
export function createFaultyNetwork(
  random: Random,
  ledger: Ledger,
  lateRequests: Promise<unknown>[],
): AxiosAdapter {
  const faults = Object.entries<AxiosAdapter>({
    dropReply,
    dropRequest: () => Promise.reject(createNetworkError()),
    async deliverLate(request) {
      const delay = sleep(random.drawInteger(0, MAX_DELIVERY_DELAY_MS));
      lateRequests.push(Promise.allSettled([delay.then(() => httpAdapter(request))]));
      throw createNetworkError();
    },
    async deliverTwice(request) {
      lateRequests.push(Promise.allSettled([httpAdapter(request)]));
      return httpAdapter(request);
    },
    async answerWithHtml(config) {
      return { config, status: 200, statusText: 'OK', headers: {}, data: '<html>Wi-Fi</html>' };
    },
  });
  return (request) => {
    if (!random.drawBoolean(FAULT_PERCENT)) return httpAdapter(request);
    const [name, fault] = random.drawElement(faults);
    ledger.countEvent(name);
    return fault(request);
  };
}
