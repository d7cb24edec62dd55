import { test as base } from '@playwright/test';

import { getServerPort } from '../../support/ports';
import { Deployment } from './Deployment';
import { Office } from './Office';

interface Fixtures {
  pushTimeoutSeconds: number;
  deployment: Deployment;
  office: Office;
}

/** These tests run the app's code in Node, and open no browser. */
export const test = base.extend<Fixtures>({
  pushTimeoutSeconds: [20, { option: true }],
  async deployment({ pushTimeoutSeconds }, use, { parallelIndex }) {
    const firstPort = getServerPort(parallelIndex);
    await Deployment.run({ firstPort, pushTimeoutSeconds }, use);
  },
  office: async ({ deployment }, use) => use(await Office.setUp(deployment)),
});

export { expect } from '@playwright/test';
