import { waitForErpNumber } from './support/checkoutSteps';
import { expect, test, VIEWPORTS } from './support/fixtures';

const USUAL_LINES = [
  ['COF-ESP-5', 10],
  ['CUP-12-M', 2],
  ['MLK-OAT-12', 6],
  ['SYR-VAN', 12],
];

for (const { role, size, firstButton } of [
  { role: 'rep', size: 'phone', firstButton: /^Bayview Café/ },
  { role: 'portal', size: 'phone', firstButton: 'Reorder' },
  { role: 'portal', size: 'tablet', firstButton: 'Reorder' },
] as const) {
  test(`a ${role} user on a ${size} queues the usual order offline in four taps`, async ({
    app,
    page,
    sage,
  }) => {
    await page.setViewportSize(VIEWPORTS[size]);
    await app.signIn(role);
    await app.runFirstSync();
    await app.setOffline(true);

    await app.tapButton(firstButton);
    await app.tapButton('Add all due');
    await app.tapButton('Review');
    await app.tapButton('Save order');

    await expect(app.getText(/^Queued$/)).toBeVisible();
    await app.setOffline(false);
    const lines = await sage.findRows('SO_SalesOrderDetail', {
      SalesOrderNo: await waitForErpNumber(app),
    });
    expect(lines.map((line) => [line.ItemCode, Number(line.QuantityOrdered)]).sort()).toEqual(
      USUAL_LINES,
    );
  });
}
