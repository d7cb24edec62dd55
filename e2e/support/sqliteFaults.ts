import type { Page } from '@playwright/test';

type Fault = 'stall' | 'fail';

/**
 * Stalls or fails each statement that reads `tableName`, until the page reloads. The preview's
 * SQLite runs in a worker, which receives a statement's SQL as `data.source`.
 */
export async function injectSqliteFault(
  page: Page,
  tableName: string,
  fault: Fault,
): Promise<void> {
  await page.evaluate(
    ([fromClause, isStalled]) => {
      const { postMessage } = Worker.prototype;
      Worker.prototype.postMessage = function (message) {
        if (message.data?.source?.includes(fromClause)) {
          if (isStalled) return;
          message.data.source = 'select * from missing_table';
        }
        postMessage.call(this, message);
      };
    },
    [`from "${tableName}"`, fault === 'stall'] as const,
  );
}
