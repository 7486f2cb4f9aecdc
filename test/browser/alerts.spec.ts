import type { Page } from '@playwright/test';
import { DAY_MS } from '@roamwell/domain/time';

import { createAlert, LOW_BATTERY } from '../support/alerts';
import { getPosition } from '../support/coordinates';
import { connectCollar } from '../support/mqttClients';
import { createDog, createFence, createPairedDog } from '../support/records';
import { expect, expectAccessibleScreen, test } from './support/fixtures';
import { getDogRow } from './support/liveMap';
import { blockApiRequests } from './support/network';
import { openApp } from './support/openApp';

function getBell(page: Page) {
  return page.getByRole('button', { name: /^Alerts/ });
}

test('an exit shows a toast and a notification, and each alert opens its dog', async ({
  page,
  context,
  server,
  owner,
}) => {
  await context.grantPermissions(['notifications']);
  await page.addInitScript(`
    window.shownNotifications = [];
    window.Notification = new Proxy(Notification, {
      construct: (Target, parameters) => shownNotifications[shownNotifications.length] = new Target(...parameters),
    });
  `);
  await createFence(owner);
  const { dog: firstDog } = await createPairedDog(server, owner);
  const secondDog = await createPairedDog(server, owner, { name: 'Juniper' });
  const collar = await connectCollar(server, secondDog.collar);
  await collar.sendFix(getPosition(50, 50));
  await openApp(page, owner, '/alerts');
  await expect(page.getByText('All quiet')).toBeVisible();
  await expect(page.getByText('Notifications are off')).toBeHidden();

  const confirmation = page.waitForResponse(/\/alerts\/.+\/received$/);
  await collar.sendFix(getPosition(150, 50));
  const toast = page.getByRole('alert').filter({ hasText: 'Juniper left Yard' });
  await toast.getByRole('button', { name: 'View' }).click();
  await expect(page.getByRole('button', { name: 'Recall Juniper' })).toBeVisible();
  expect((await confirmation).status()).toBe(204);

  await createAlert(server, firstDog, LOW_BATTERY);
  await expect
    .poll(() => page.evaluate('shownNotifications.map(({ title }) => title)'))
    .toEqual(['Juniper left Yard', "Biscuit's collar battery is low"]);
  await expect(getBell(page)).toHaveAccessibleName('Alerts, 1 unread');
  await page.getByRole('tab', { name: 'More' }).click();
  await page.evaluate("shownNotifications[1].dispatchEvent(new Event('click'))");
  await expect(page.getByRole('button', { name: 'Recall Biscuit' })).toBeVisible();
  await expect(getBell(page)).toHaveAccessibleName('Alerts');

  await getBell(page).click();
  await collar.sendFix(getPosition(50, 50));
  const exitRow = page.getByTestId('alert-row').filter({ hasText: 'Juniper left Yard' });
  await expect(exitRow).toContainText('Came back at');
  await exitRow.click();
  await expect(page.getByRole('button', { name: 'Recall Juniper' })).toBeVisible();
  await expectAccessibleScreen(page);
  await expect(getDogRow(page, 'Juniper').getByText('Inside')).toBeInViewport({ ratio: 1 });
});

test('the list pages, marks all read, opens offline, and catches up by polling', async ({
  page,
  server,
  owner,
}) => {
  await page.routeWebSocket(/\/mqtt$/, (socket) => socket.close());
  const dog = await createDog(owner);
  for (let index = 0; index < 35; index++) {
    const ts = new Date(server.clock.getNow().getTime() - (index + 1) * DAY_MS).toISOString();
    await createAlert(server, dog, { ts, ...(index === 34 && LOW_BATTERY) });
  }
  await openApp(page, owner);
  await page.getByRole('button', { name: 'Alerts, 35 unread' }).click();
  await expect(page.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await expectAccessibleScreen(page);

  const rows = page.getByTestId('alert-row');
  await expect(async () => {
    await rows.last().scrollIntoViewIfNeeded();
    expect(await rows.last().textContent()).toContain('battery is low');
  }).toPass();
  await page.getByRole('button', { name: 'Mark all read' }).click();
  await expect(page.getByText('Unread')).toHaveCount(0);

  const unblockRequests = await blockApiRequests(page);
  await page.reload();
  await expect(page.getByText("New alerts can't reach this phone")).toBeVisible();
  await expect(rows.first()).toContainText('Biscuit left Yard');

  await createAlert(server, dog, LOW_BATTERY);
  await unblockRequests();
  await expect(page.getByRole('alert').filter({ hasText: 'battery is low' })).toBeVisible();
  await expect(rows.first()).toContainText('Unread');
});
