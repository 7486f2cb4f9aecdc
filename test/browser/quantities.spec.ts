import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';
import { createPopulatedHousehold } from './support/routes';

test('a number stays on the line of its unit at every width', async ({ page, server }) => {
  const { owner, routeParams } = await createPopulatedHousehold(server, 'Biscuit');
  // Unlike a string, a pattern does not match a no-break space.
  for (const { path, pattern, quantity } of [
    { path: '/alerts', pattern: /Rest averaged 16 h 48 min a day/, quantity: '48 min' },
    { path: `/plans/${routeParams.planId}`, pattern: /and 12 kg is a healthy/, quantity: '12 kg' },
  ]) {
    await openApp(page, owner, path);
    const locator = page.getByText(pattern).getByText(quantity, { exact: true });
    for (let width = 320; width <= 430; width += 10) {
      await page.setViewportSize({ width, height: 844 });
      expect(await locator.evaluate((element) => element.getClientRects().length)).toBe(1);
    }
  }
});
