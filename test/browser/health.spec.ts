import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { runHealthJob } from '@roamwell/api/services/health/healthJob';

import { createMember } from '../support/accounts';
import {
  createDaySamples,
  RAISED_REST_PLANS,
  repeatPlan,
  USUAL_DAY,
} from '../support/activityPlans';
import { getPosition } from '../support/coordinates';
import { createMonitoredDog } from '../support/health';
import { createPairedDog } from '../support/records';
import { expect, expectAccessibleScreen, test } from './support/fixtures';
import { blockApiRequests } from './support/network';
import { openApp } from './support/openApp';
import { createPointer, getCenter } from './support/pointer';

const getButton = (page: Page, name: string) => page.getByRole('button', { name });
const getCard = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const getHeading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

// A Thursday. The test households are in UTC.
test.beforeEach(({ server }) => server.clock.setTime('2030-05-16T15:00:00Z'));

test('acceptance check 10: two days of 40% more rest raise a warning in Health', async ({
  page,
  server,
}) => {
  const { owner, sendDays } = await createMonitoredDog(server);
  await openApp(page, owner, '/health');
  await expect(page.getByText('Collecting baseline')).toBeVisible();
  await expect(page.getByText('0 of 7 days')).toBeVisible();

  await sendDays(RAISED_REST_PLANS);
  await runHealthJob(server.context);

  const reminder = page.getByRole('button', { name: /^Warning.*Biscuit rested more than usual/ });
  await expect(reminder).toContainText('16 h 48 min a day for two days, 40% above the usual 12 h');
  await expect(page.getByText('Collecting baseline')).toHaveCount(0);

  await getButton(page, 'Alerts').click();
  await getButton(page, 'Biscuit rested more than usual').click();
  await expect(getCard(page, 'Rest')).toContainText(/Warning above\s*15 h 36 min/);
  await expect(page.getByRole('row')).toContainText([
    /Tue, May 14.*16\sh 48\smin/,
    /Wed, May 15.*16\sh 48\smin/,
    /12 full days, May 2 – May 13.*12\sh/,
  ]);
  await expect(page.getByText('Stiffness, or being slow to get up')).toBeVisible();
  await expect(page.getByText('Call your vet if this lasts another day')).toBeVisible();
  await expect(page.getByText('0 of 2 days')).toBeVisible();
  await expectAccessibleScreen(page);

  await getButton(page, 'This is the new normal').click();
  await getButton(page, 'Use the new baseline').click();
  await expect(page.getByText('New normal', { exact: true })).toBeVisible();
  await getButton(page, 'See charts').click();
  await expect(getCard(page, 'Rest hours')).toContainText(/Baseline\s*16 h 48 min/);
  await expect(getHeading(page, 'Past reminders')).toBeVisible();
  await expect(reminder).toHaveCount(0);
});

test('reads the charts by touch, keyboard and table, also offline', async ({ page, server }) => {
  const { owner, dog, collar, sendDays } = await createMonitoredDog(server);
  await createPairedDog(server, owner, { name: 'Juniper' });
  await sendDays([...repeatPlan(12), { rest: 300, walk: 20 }, { ...USUAL_DAY, walk: 210 }]);
  await collar.sendMessage({
    type: 'activitySamples',
    samples: createDaySamples('2030-05-16', 'UTC', { rest: 840, walk: 60 }),
  });
  await openApp(page, owner, `/dogs/${dog.id}`);
  await expect(page.getByText('3,600')).toBeVisible();
  await getButton(page, 'See charts').click();
  await expect(getHeading(page, 'Biscuit is less active than usual')).toBeVisible();
  await collar.sendFix(getPosition(50, 50), { activityState: 'run' });
  await expect(getHeading(page, 'Biscuit is less active than usual').locator('..')).toContainText(
    'Running',
  );

  const card = getCard(page, 'Active minutes');
  const chart = card.getByRole('slider');
  const weekSummary = 'Daily average · 5 full days, 210 min, 10 min more than the week before';
  await expect(chart).toHaveAttribute('aria-valuetext', weekSummary);

  await test.step('a horizontal drag scrubs and a vertical one scrolls', async () => {
    const pointer = await createPointer(page, 'touch');
    await chart.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    const center = await getCenter(chart);
    await pointer.pressAt(center);
    await pointer.moveBy(center, 58, 20);
    await expect(card.getByText('Tue, May 14 · Incomplete')).toBeVisible();
    await pointer.releasePress();
    await expect(chart).toHaveAttribute('aria-valuetext', weekSummary);
    expect(await getCenter(chart)).toEqual(center);

    await pointer.pressAt(center);
    await pointer.moveBy(center, 10, -100);
    await expect(chart).toHaveAttribute('aria-valuetext', weekSummary);
    expect((await getCenter(chart)).y).toBeLessThan(center.y - 50);
    await pointer.releasePress();
  });

  await test.step('the keyboard selects a day and a tap opens it', async () => {
    await chart.press('ArrowLeft');
    await chart.press('ArrowLeft');
    await expect(chart).toHaveAttribute('aria-valuetext', 'Wed, May 15, 250 min');
    await chart.tap();
    await expect(getHeading(page, 'Mon, May 13')).toBeInViewport();
    await expect(getCard(page, 'Timeline')).toBeInViewport({ ratio: 1 });
    await expect(getCard(page, 'Timeline')).toContainText('8 h 40 min not recorded');
    await expect(getCard(page, 'Rest hours')).toContainText(/Longest stretch\s*12 h/);
    await getButton(page, 'Next day').click();
    await expect(chart).toHaveAttribute('aria-valuetext', 'Total · incomplete day, 20 min');
  });

  await test.step('the table tells missing days from incomplete ones', async () => {
    await page.getByRole('radio', { name: 'Month' }).click();
    await getButton(page, 'Show Active minutes as a table').click();
    await expect(card.getByRole('row')).toHaveCount(31);
    await expect(card.getByRole('row', { name: 'Wed, May 1, No data' })).toBeVisible();
    await expect(
      card.getByRole('row', { name: 'May 14, Active 20 min, Incomplete' }),
    ).toBeVisible();
    await expect(getButton(page, 'Previous month')).toBeDisabled();
    await expectAccessibleScreen(page);
    await getButton(page, 'Show Active minutes as a chart').click();
  });

  await test.step('current and earlier periods open from storage', async () => {
    await page.getByRole('radio', { name: 'Week' }).click();
    await getButton(page, 'Previous week').click();
    await expect(chart).toHaveAttribute('aria-valuetext', /7 full days, 200 min/);
    await page.getByRole('radio', { name: 'Juniper' }).click();
    await expect(page.getByText('Collecting baseline')).toBeVisible();

    await blockApiRequests(page);
    await page.goto(`/health?dogId=${dog.id}`);
    await expect(page.getByRole('alert').getByText('Offline', { exact: true })).toBeVisible();
    await expect(chart).toHaveAttribute('aria-valuetext', weekSummary);
    await getButton(page, 'Previous week').click();
    await expect(chart).toHaveAttribute('aria-valuetext', /7 full days, 200 min/);
    await getButton(page, 'Previous week').click();
    await expect(page.getByText('Not available offline')).toBeVisible();
    await getButton(page, 'Back to today').click();
    await expect(chart).toHaveAttribute('aria-valuetext', weekSummary);
  });
});

test('records a goal, a note and a weight, and exports them for the vet', async ({
  page,
  server,
}) => {
  const { owner, dog, sendDays } = await createMonitoredDog(server);
  const noteText = '=Limping <b>left</b> paw';
  const confirmDeletion = () =>
    page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await sendDays(repeatPlan(2));
  await openApp(page, owner, '/health');

  await getButton(page, 'Change goal').click();
  await page.getByLabel('Active minutes a day').fill('5');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Enter a whole number of minutes from 10 to 720')).toBeVisible();
  await page.getByLabel('Active minutes a day').fill(' 90 min');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Goal 90 min')).toBeVisible();

  await getButton(page, 'Notes').click();
  await getButton(page, 'Add note').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Wrong dog');
  await getButton(page, 'Save').click();
  await getButton(page, 'Edit the note of May 16, 2030').click();
  await getButton(page, 'Delete note').click();
  await confirmDeletion();
  await expect(getHeading(page, 'No notes yet')).toBeVisible();
  await getButton(page, 'Add note').click();
  await page.getByLabel('Date', { exact: true }).fill('2030-05-15');
  await page.getByRole('textbox', { name: 'Note' }).fill(noteText);
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Edit the note of May 15, 2030')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, noteText)).toContainText('Wed, May 15');

  await getButton(page, 'Weight').click();
  await getButton(page, 'Add weight').click();
  await page.getByRole('textbox', { name: 'Weight' }).fill(`${dog.weightKg - 2},5 kg`);
  await page.getByLabel('Date', { exact: true }).fill('2030-05-01');
  await getButton(page, 'Save').click();
  await expect(getCard(page, 'Weight')).toContainText('Up 1.5 kg since May 1, 2030');
  await getButton(page, 'Delete the weight of May 1, 2030').click();
  await confirmDeletion();
  await expect(getButton(page, 'Delete')).toHaveCount(0);
  await expectAccessibleScreen(page);
  await getButton(page, 'Back').click();

  await getButton(page, '30-day report').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'CSV').click(),
  ]);
  expect(download.suggestedFilename()).toMatch(/health-2030-05-16\.csv$/);
  expect(await readFile(await download.path(), 'utf8')).toContain(`'${noteText}`);

  // A capturing listener runs before the app's, which calls `print()`.
  await page.evaluate(() =>
    document.addEventListener(
      'load',
      ({ target }) =>
        target.contentWindow?.addEventListener(
          'beforeprint',
          () => (target.dataset.printed = 'true'),
        ),
      true,
    ),
  );
  await getButton(page, 'Print report').click();
  const frame = page.locator('iframe[data-printed]');
  expect(await frame.evaluate((element) => element.contentDocument.body.textContent)).toContain(
    noteText,
  );

  await openApp(page, await createMember(server, owner), `/dogs/${dog.id}/notes`);
  await expect(page.getByText(noteText)).toBeVisible();
  await expect(getButton(page, 'note')).toHaveCount(0);
});
