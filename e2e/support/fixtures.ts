import { test as base, expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { i18n } from '../../src/locales';
import { AppDriver } from './AppDriver';
import { type DevServer, startDevServer } from './devServer';
import { getServerPort } from './ports';
import { SageControl } from './SageControl';

export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 640 },
  tablet: { width: 1180, height: 820 },
};

type Size = keyof typeof VIEWPORTS;

const ALL_SIZES: Size[] = ['phone', 'small', 'tablet'];

/** Long enough for a sheet's animation and a list's layout after a resize. */
const SETTLE_TIME_MS = 600;

interface Fixtures {
  server: DevServer;
  sage: SageControl;
  t: TFunction;
  app: AppDriver;
  /** Saves a screenshot at each of `sizes`, and restores the viewport. */
  capture: (name: string, sizes?: Size[]) => Promise<void>;
  /** Captures a screen while it shows its skeleton, which `capture` waits out. */
  captureLoading: (name: string) => Promise<void>;
}

async function saveScreenshots(
  page: Page,
  pathPrefix: string,
  sizes: Size[],
  waitUntilReady: () => Promise<void>,
): Promise<void> {
  const initialViewport = page.viewportSize() ?? VIEWPORTS.phone;
  for (const size of sizes) {
    await page.setViewportSize(VIEWPORTS[size]);
    await page.waitForTimeout(SETTLE_TIME_MS);
    await waitUntilReady();
    await page.screenshot({ path: `screenshots/${pathPrefix}.${size}.png` });
  }
  await page.setViewportSize(initialViewport);
  // Text that is typed into a pane of the previous layout is lost when that pane unmounts.
  await page.waitForTimeout(SETTLE_TIME_MS);
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  async server({}, use, { parallelIndex }) {
    const server = await startDevServer(getServerPort(parallelIndex));
    await use(server);
    await server.stop();
  },
  sage: ({ server }, use) => use(new SageControl(server.sageUrl)),
  t: ({ locale }, use) => use(i18n.getFixedT(locale?.startsWith('es') ? 'es' : 'en')),
  async app({ page, t, server }, use) {
    const uncaughtErrors: string[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
    await use(new AppDriver(page, t, server.url));
    expect(uncaughtErrors).toEqual([]);
  },
  capture: ({ page, t }, use, { project }) =>
    use((name, sizes = ALL_SIZES) => {
      const skeleton = page.getByRole('progressbar', { name: t('common.loading') }).first();
      return saveScreenshots(page, `${project.name}/${name}`, sizes, () =>
        skeleton.waitFor({ state: 'hidden' }),
      );
    }),
  captureLoading: ({ page, t }, use, { project }) =>
    use((name) => {
      const skeleton = page.getByRole('progressbar', { name: t('common.loading') }).last();
      return saveScreenshots(page, `${project.name}/${name}`, ALL_SIZES, () => skeleton.waitFor());
    }),
});

export { expect };
