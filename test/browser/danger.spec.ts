import type { Page } from '@playwright/test';

import { createMember, createOwner } from '../support/accounts';
import { getPosition } from '../support/coordinates';
import { getTimestamp } from '../support/trackedDog';
import { getButton } from './support/buttons';
import { advanceClocks, createFencedDog, getBanner, sendFeedbackMode } from './support/danger';
import { expect, expectAccessibleScreen, test } from './support/fixtures';
import { createLocatedDog, getDogPin, getDogRow } from './support/liveMap';
import { blockApiRequests } from './support/network';
import { openApp } from './support/openApp';
import { insertMembership } from '@roamwell/api/repositories/households';
import { MINUTE_MS } from '@roamwell/domain/time';

function getChip(page: Page, name = 'Biscuit') {
  return getDogRow(page, name).getByTestId('dog-state');
}

test('acceptance check 8: the alert and push arrive, and the chip reads Danger for 10 min', async ({
  page,
  server,
  owner,
}) => {
  await createFencedDog(server, owner, 'Archie');
  const { collar } = await createLocatedDog(server, owner, getPosition(60, 50));
  await openApp(page, owner);
  await expect(getChip(page)).toHaveText('Inside');

  await collar.sendDanger(getPosition(60, 50));
  await collar.sendFix(getPosition(150, 50));
  await expect(getChip(page)).toHaveText('Danger');
  await expect(getBanner(page)).toContainText(/Possible danger.*9:[345]\d/);
  await expect(page.getByTestId('dog-row').first()).toContainText('Biscuit');
  await expect(page.getByRole('img', { name: 'Where Biscuit started running' })).toBeAttached();
  await expect.poll(() => server.sentPushes.map(({ alert }) => alert.kind)).toContain('danger');
  await expectAccessibleScreen(page);

  await advanceClocks(page, server, 9 * MINUTE_MS);
  await collar.sendFix(getPosition(160, 50));
  await expect(getBanner(page)).toContainText(/Biscuit0:\d\d/);
  await expect(getChip(page)).toHaveText('Danger');
  await advanceClocks(page, server, MINUTE_MS);
  await expect(getChip(page)).toHaveText('Outside');

  await expect(getBanner(page)).toContainText('Still outside');
  await getBanner(page).click();
  await expect(page.getByText('Tone-only until back inside')).toBeVisible();
  await collar.sendFix(getPosition(50, 50));
  await expect(page.getByRole('heading', { name: 'Back inside' })).toBeVisible();
  await expect(page.getByText('Normal feedback not confirmed yet')).toBeVisible();
});

test('acceptance check 8: Resume clears the chip, and feedback is normal once the collar says so', async ({
  page,
  server,
  owner,
}) => {
  const { collar } = await createFencedDog(server, owner);
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, owner, '/alerts');
  await expect(page.getByText('All quiet')).toBeVisible();

  const { eventId } = await collar.sendDanger();
  await expect(getBanner(page)).toBeVisible();
  await page.getByTestId('alert-row').click();
  await expect(page.getByTestId('feedback-mode')).toHaveText('Tone-only');
  for (const locator of [
    page.getByTestId('incident-facts'),
    getButton(page, 'Directions'),
    getButton(page, 'Recall Biscuit'),
  ])
    await expect(locator).toBeInViewport({ ratio: 0.99 });
  await expect(page.getByText('Heart rate 210 bpm')).toBeAttached();
  await expectAccessibleScreen(page);

  await getButton(page, 'Resume').click();
  await expect(page.getByText('Resume not confirmed yet')).toBeVisible();
  await expect(page.getByText(/danger mode ends by itself at \d/)).toBeVisible();
  expect(await collar.acknowledgeConfig()).toMatchObject({ resumedDangerEventId: eventId });
  await expect(page.getByText('Normal feedback not confirmed yet')).toBeVisible();
  await sendFeedbackMode(server, collar, 'normal');
  await expect(page.getByText('Fence feedback is back to normal')).toBeVisible();

  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await expect(getChip(page)).toHaveText('Inside');
  await expect(getBanner(page)).toBeHidden();
});

test('owner and member see one incident live, and the member has no Resume', async ({
  page,
  browser,
  server,
  owner,
}) => {
  const { collar } = await createFencedDog(server, owner);
  const { lat, lng } = getPosition(0, 50);
  const memberPage = await browser.newPage({
    geolocation: { latitude: lat, longitude: lng, accuracy: 5 },
    permissions: ['geolocation', 'clipboard-read', 'clipboard-write'],
  });
  await openApp(page, owner);
  await openApp(memberPage, await createMember(server, owner));
  await collar.sendDanger();
  await getBanner(page).click();
  await getBanner(memberPage).click();

  const fix = await collar.sendFix(getPosition(150, 50), { speedMps: 10 });
  await expect(memberPage.getByTestId('incident-facts')).toContainText(
    /150 m east of you.*Outside.*36 km\/h/,
  );
  await getButton(memberPage, 'Share position').click();
  await expect
    .poll(() => memberPage.evaluate(() => navigator.clipboard.readText()))
    .toContain(`${fix.lat.toFixed(6)},${fix.lng.toFixed(6)}`);
  await memberPage.getByRole('switch', { name: "I'm on it" }).click();
  await expect(page.getByTestId('responders')).toContainText('Test Member is on it');
  await getButton(memberPage, 'Recall Biscuit').click();
  await expect(page.getByRole('status')).toContainText(/Recall.*Queued/);
  await expect(memberPage.getByText('Only the owner can end danger mode early.')).toBeVisible();
  await expect(getButton(memberPage, 'Resume')).toHaveCount(0);

  await getButton(page, 'Resume').click();
  await expect(memberPage.getByTestId('incident-header')).toContainText('Still outside');
  await expect(memberPage.getByTestId('feedback-mode')).toHaveText('Resume pending');
  await memberPage.close();
});

test('words a late event, weak GPS, a silent collar and unlowered feedback differently', async ({
  page,
  server,
  owner,
}) => {
  const { collar } = await createFencedDog(server, owner);
  await sendFeedbackMode(server, collar, 'normal');
  server.clock.advanceTime(4 * MINUTE_MS);
  await collar.sendDanger({ ts: getTimestamp(server, -180) });
  await openApp(page, owner);
  await expect(getBanner(page)).toContainText(/6:\d\d/);
  await getBanner(page).click();
  const facts = page.getByTestId('incident-facts');
  await expect(page.getByText('Reported 3 min late')).toBeVisible();
  await expect(facts).toContainText(/No GPS location.*Tone-only/);

  await collar.sendFix(getPosition(60, 50), { accuracyM: 80 });
  await expect(facts).toContainText(/Weak GPS.*off by 80 m.*Last seen inside/);
  await collar.sendFix(getPosition(60, 50));
  await expect(page.getByTestId('incident-zone')).toHaveText('Inside');
  await advanceClocks(page, server, MINUTE_MS);
  await expect(facts).toContainText(/Collar silent for 1 min.*Last seen inside.*SpeedUnknown/);
  await sendFeedbackMode(server, collar, 'normal');
  await expect(page.getByTestId('feedback-mode')).toHaveText('Not lowered');
});

test('does not let the "off" of a Stay hide an unconfirmed Resume or outlast a silence', async ({
  page,
  server,
  owner,
}) => {
  const { collar } = await createFencedDog(server, owner);
  await collar.sendDanger();
  await openApp(page, owner);
  await getBanner(page).click();
  await sendFeedbackMode(server, collar, 'off');
  await expect(page.getByTestId('feedback-mode')).toHaveText('Feedback off');
  await advanceClocks(page, server, MINUTE_MS);
  await expect(page.getByText('Fence feedback was last reported off')).toBeVisible();
  await getButton(page, 'Resume').click();
  await expect(page.getByText('Resume not confirmed yet')).toBeVisible();
});

test('keeps the banner below the status bar, and the fleeing dog uncovered, on a small phone', async ({
  page,
  server,
  owner,
}) => {
  const { collar } = await createFencedDog(server, owner);
  await page.setViewportSize({ width: 320, height: 568 });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 20 } });
  await openApp(page, owner);
  await expect(getChip(page)).toHaveText('Inside');
  await collar.sendDanger();
  await expect(getChip(page)).toHaveText('Danger');
  await collar.sendFix(getPosition(150, 50));
  await expect(getDogRow(page, 'Biscuit')).toContainText('Outside');

  expect(await getBanner(page).boundingBox()).toMatchObject({ y: 20 });
  await expect(async () => {
    const pinBox = await getDogPin(page, 'Biscuit').boundingBox();
    const buttonBox = await getButton(page, 'Show my location').boundingBox();
    expect(pinBox.x + pinBox.width).toBeLessThanOrEqual(buttonBox.x);
  }).toPass({ timeout: 10_000 });
  await expect(page.getByText(/^Biscuit left/)).toBeHidden({ timeout: 1000 });
});

test("keeps every household's countdown across restarts and offline, on a wrong phone clock", async ({
  page,
  server,
  owner,
}) => {
  const { collar } = await createFencedDog(server, owner);
  const otherOwner = await createOwner(server);
  const otherDog = await createFencedDog(server, otherOwner, 'Juniper');
  await insertMembership(server.context.db, otherOwner.householdId, owner.user.id);
  await page.clock.install({ time: server.clock.getNow().getTime() + 180 * MINUTE_MS });
  await openApp(page, owner, '/more');
  await collar.sendDanger();
  await expect(getBanner(page)).toContainText(/9:\d\d/);
  server.clock.advanceTime(2 * MINUTE_MS);
  await expect(page.getByRole('alert').getByRole('button', { name: 'View' })).toBeVisible();
  await otherDog.collar.sendDanger();

  async function expectCountdowns() {
    await expect(getBanner(page)).toContainText(/7:\d\d/);
    await expect(getBanner(page, 'Juniper')).toContainText(/9:\d\d/);
  }
  await server.restart();
  await page.reload({ waitUntil: 'networkidle' });
  await expectCountdowns();

  await page.routeWebSocket(/\/mqtt$/, (socket) => socket.close());
  await blockApiRequests(page);
  await page.reload();
  await expectCountdowns();
  await getBanner(page).click();
  await expect(page.getByText('Your phone is offline')).toBeVisible();
  await expect(getButton(page, 'Recall Biscuit')).toBeDisabled();
  await expect(getButton(page, 'Directions')).toBeEnabled();
  await expect(page.getByRole('img', { name: 'Biscuit on the map' })).toBeInViewport();
  await expect(page.getByTestId('incident-banner')).toHaveText([/Juniper/]);

  await page.clock.fastForward(8 * MINUTE_MS);
  await expect(page.getByText('Danger mode has ended')).toBeVisible();
  await expect(page.getByText('Normal feedback not confirmed yet')).toBeVisible();
  await expect(getBanner(page, 'Juniper')).toContainText(/1:\d\d/);
});
