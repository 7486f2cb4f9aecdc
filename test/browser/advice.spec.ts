import { createMember } from '../support/accounts';
import { createFakeAdviceModel } from '../support/fakeAdviceModel';
import { createDog } from '../support/records';
import { startTestServer } from '../support/testServer';
import { getButton } from './support/buttons';
import { expect, expectAccessibleScreen, test } from './support/fixtures';
import { blockApiRequests } from './support/network';
import { openApp } from './support/openApp';
import { WEB_ROOT } from './support/webBuild';

const testWithFakeModel = test.extend({
  adviceModel: ({}, provide) => provide(createFakeAdviceModel()),
  server: async ({ adviceModel }, provide) => {
    const server = await startTestServer({ webRoot: WEB_ROOT }, { adviceModel });
    await provide(server);
    await server.close();
  },
});

test('acceptance check 11: a nutrition plan is saved, renamed and deleted', async ({
  page,
  owner,
}) => {
  await createDog(owner, { weightKg: 15, neutered: true });
  await openApp(page, owner, '/advice');
  await getButton(page, /Nutrition plan/).click();
  const answer = page.getByTestId('advice-answer');
  await expect(answer).toContainText(/Calculated from Biscuit's data.*854 kcal a day.*See a vet/);
  await expectAccessibleScreen(page);
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Open saved plan')).toBeVisible();

  await page.reload();
  await expect(answer).toHaveCount(1);
  await page.getByLabel('Your question').fill('What is the capital of France?');
  await getButton(page, 'Ask').click();
  const genericAnswer = answer.filter({ hasText: "I don't have an answer" });
  await expect(genericAnswer).toBeVisible();
  await expect(genericAnswer).not.toContainText(/Calculated from|Save/);

  await getButton(page, 'Saved plans').click();
  await getButton(page, /Nutrition plan.*Today/).click();
  await getButton(page, 'Rename').click();
  await page.getByLabel('Plan name').fill('Winter meals');
  await getButton(page.getByRole('dialog'), 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expectAccessibleScreen(page);
  await getButton(page, 'Back').click();
  await getButton(page, /Winter meals/).click();
  await getButton(page, 'Delete').click();
  await getButton(page.getByRole('dialog'), 'Delete').click();
  await expect(page.getByText('No saved plans yet')).toBeVisible();
});

testWithFakeModel(
  'a failure keeps the question, and model output stays inert',
  async ({ page, context, server, owner, adviceModel }) => {
    await createDog(owner);
    await openApp(page, await createMember(server, owner), '/advice');
    const questionField = page.getByLabel('Your question');
    const failure = page.getByText('Advice unavailable, try again');
    await questionField.fill('Why does she dig?');
    await questionField.press('Enter');
    await expect(failure).toBeVisible();
    await expect(questionField).toHaveValue('Why does she dig?');

    const url = `${server.baseUrl}/pixel.png`;
    adviceModel.replies.push(
      `Often **boredom**. ![a](${url}) [![b](${url})](${url}) [site](${url}) [script](javascript:void(0))\n\n<img src="${url}">\n\n| Day | Game |\n|-|-|\n| Monday | Tug |`,
    );
    await getButton(page, 'Retry').click();
    const answer = page.getByTestId('advice-answer');
    await expect(answer).toContainText(
      /Written by AI.*Often boredom\..*site script.*Monday.*See a vet/,
    );
    await expect(answer.locator('img, a, [role=link], [role=img], [role=button]')).toHaveCount(0);
    await expect(questionField).toHaveValue('');
    expect(adviceModel.requests).toMatchObject(
      Array(2).fill({ question: 'Why does she dig?', recentMessages: [] }),
    );

    await context.setOffline(true);
    await questionField.fill('she ate choclate');
    await getButton(page, 'Ask').click();
    await expect(failure).toBeVisible();
    await expect(page.getByText('Call a vet now')).toBeInViewport();
    await expect(questionField).toHaveValue('she ate choclate');
    await expectAccessibleScreen(page);
  },
);

test('an opened article is readable after an offline restart', async ({ page, owner }) => {
  await openApp(page, owner, '/more');
  await getButton(page, /Library/).click();
  await expect(page.getByRole('heading', { name: 'Recall and stay' })).toBeVisible();
  await expectAccessibleScreen(page);
  await page.getByLabel('Search articles').fill('boundry training');
  await getButton(page, /Boundary training, step by step/).click();
  const heading = page.getByRole('heading', { name: 'Step 1: Turn at the flags' });
  await expect(heading).toBeVisible();
  await expectAccessibleScreen(page);

  await blockApiRequests(page);
  await page.reload();
  await expect(heading).toBeVisible();
  await page.getByRole('link', { name: 'the warning tone' }).click();
  await expect(page.getByRole('heading', { name: 'Teach the warning tone' })).toBeVisible();
});
