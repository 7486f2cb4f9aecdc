import { getPosition } from '../support/coordinates';
import { storeTrack } from '../support/tracks';
import { createMember } from '../support/accounts';
import { createPairedDog } from '../support/records';
import { pressButton } from './support/buttons';
import { expect, expectAccessibleScreen, test } from './support/fixtures';
import { createLocatedDog, getPinTip, isTrailAt } from './support/liveMap';
import { openApp } from './support/openApp';

const DATE = '2026-06-01';

test('a member picks a day, and plays its track with a gap and time-weighted heat', async ({
  page,
  server,
  owner,
}) => {
  const { dog } = await createPairedDog(server, owner);
  const createSamples = (length, getSample) =>
    Array.from({ length }, (_, index) => getSample(index));
  // 20 min of rest in 21 fixes, a 40 s walk in 40, a 5 min gap with a weak fix, and another walk.
  await storeTrack(server, dog, `${DATE}T10:00:00Z`, [
    ...createSamples(21, (index) => ({ timeS: index * 60, ...getPosition(0, 0) })),
    ...createSamples(40, (index) => ({ timeS: 1201 + index, ...getPosition(index, 0) })),
    { timeS: 1400, ...getPosition(5000, 0), accuracyM: 80 },
    ...createSamples(21, (index) => ({ timeS: 1540 + index, ...getPosition(80 + index, 0) })),
  ]);
  await openApp(page, await createMember(server, owner), `/dogs/${dog.id}`);
  await page.getByRole('button', { name: /Location history/ }).click();
  await expect(page.getByText('No locations on this day')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Next day' })).toBeDisabled();
  await page.getByLabel('Date', { exact: true }).fill('2199-01-01');
  await expect(page.getByText('Choose today or an earlier day')).toBeVisible();

  await page.getByLabel('Date', { exact: true }).fill('2026-06-02');
  await pressButton(page, 'Previous day');
  await expect(page.getByText(/up to 20 min/)).toBeVisible();
  const slider = page.getByRole('slider', { name: 'Time' });
  await expect(slider).toHaveAttribute('aria-valuetext', /^10:26:00/);
  await expectAccessibleScreen(page);

  const pin = page.getByTestId('playback-pin');
  const end = await getPinTip(pin);
  await slider.fill('1400');
  await expect(pin).toContainText('No location');
  await slider.fill('0');
  await expect(pin).toContainText(dog.name);
  const start = await getPinTip(pin);

  await slider.fill('1540');
  await pressButton(page, 'Play');
  await expect(slider).toHaveValue('1560');
  const isTrackAt = (eastM) =>
    isTrailAt(page, { x: start.x + ((end.x - start.x) * eastM) / 100, y: start.y });
  await expect.poll(() => Promise.all([25, 60, 90].map(isTrackAt))).toEqual([true, false, true]);
});

test("today's track grows with live fixes, and leaves a chosen time in place", async ({
  page,
  server,
  owner,
}) => {
  // Noon keeps the fixes within one day.
  server.clock.setTime(new Date(server.clock.getNow().setUTCHours(36)));
  const { dog, collar } = await createLocatedDog(server, owner, getPosition(0, 0));
  await openApp(page, owner, `/dogs/${dog.id}/history`);
  const slider = page.getByRole('slider', { name: 'Time' });
  const getEndS = async () => Number(await slider.getAttribute('max'));
  const pin = page.getByTestId('playback-pin');
  const start = await getPinTip(pin);

  async function extendTrack(eastM) {
    const endS = await getEndS();
    await collar.sendFix(getPosition(eastM, 0), {
      ts: new Date(server.clock.getNow().getTime() + eastM * 100).toISOString(),
    });
    await expect.poll(getEndS).toBeGreaterThan(endS);
  }
  await extendTrack(20);
  expect((await getPinTip(pin)).x).toBeGreaterThan(start.x);

  await slider.fill('0');
  await extendTrack(40);
  await expect(slider).toHaveValue('0');
  expect((await getPinTip(pin)).x).toBe(start.x);
});
