import { createSmtpMailer } from '@roamwell/api/integrations/mailer';
import { accountEndpoints } from '@roamwell/contracts/accounts';
import { type SmtpSink, startSmtpSink } from '@roamwell/dev/stand-ins/smtpSink';

import { createInvite, createOwner } from '../support/accounts';
import { createAlert, LOW_BATTERY } from '../support/alerts';
import { createDog, createFence, createPairedDog } from '../support/records';
import { pressButton } from './support/buttons';
import { test as baseTest, expect, expectAccessibleScreen } from './support/fixtures';
import { openApp } from './support/openApp';

/** Sends the server's e-mail over SMTP, with links to the server under test. */
const test = baseTest.extend<{ smtpSink: SmtpSink }>({
  smtpSink: async ({ server: { baseUrl, clock, context } }, provide) => {
    const smtpSink = await startSmtpSink(clock);
    context.settings.publicUrl = baseUrl;
    context.mailer.sendMail = createSmtpMailer(smtpSink.url, context.settings.mailFrom).sendMail;
    await provide(smtpSink);
    await smtpSink.close();
  },
});

async function waitForLink(smtpSink, messageCount = 1) {
  await expect.poll(smtpSink.listMessages).toHaveLength(messageCount);
  return /http\S+/.exec(smtpSink.listMessages()[0].text)[0];
}

const fillField = (page, label, value) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(value);
const expectText = (page, text) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
const readStorage = (page) =>
  page.evaluate(() =>
    JSON.stringify(
      Object.entries(localStorage).filter(([key]) => key.startsWith('roamwell.query')),
    ),
  );

test('signs in from an e-mailed link, sets a password, and cannot use the link twice', async ({
  page,
  server,
  owner,
  smtpSink,
}) => {
  await createDog(owner);
  await page.goto('/');
  await fillField(page, 'E-mail', owner.user.email.toUpperCase());
  await expectAccessibleScreen(page);
  await pressButton(page, 'No password? E-mail me a link');
  await expectAccessibleScreen(page);
  await pressButton(page, 'Send link');
  await expectText(page, 'Check your e-mail');
  await expectAccessibleScreen(page);

  // The first load stands for a mail scanner that runs the page's scripts.
  const link = await waitForLink(smtpSink);
  await page.goto(link);
  await expectText(page, 'Welcome to Roamwell');
  await expectAccessibleScreen(page);
  await page.reload();
  await pressButton(page, 'Sign in');
  await fillField(page, 'New password', 'a new password');
  await expectAccessibleScreen(page);
  await pressButton(page, 'Save password');
  await expectText(page, 'Biscuit');

  await page.goto(link);
  await pressButton(page, 'Sign in');
  await expectText(page, 'This link has expired or was already used');

  server.clock.advanceTime(15 * 60_000);
  await page.goto('/account/password');
  await pressButton(page, 'Forgot it? E-mail me a link');
  await page.goto(await waitForLink(smtpSink, 2));
  await pressButton(page, 'Sign in');
  await pressButton(page, 'Set a new one');
  await fillField(page, 'New password', 'another password');
  await pressButton(page, 'Save password');
  await expectText(page, 'Password saved');
  const body = { email: owner.user.email, password: 'another password' };
  expect((await owner.send(accountEndpoints.signIn, { body })).status).toBe(200);
});

for (const [description, isSameAccount] of [
  ['the same', true],
  ['another', false],
]) {
  test(`keeps the session of a link to ${description} account that opens in a second tab`, async ({
    page,
    context,
    server,
    owner,
    smtpSink,
  }) => {
    const recipient = isSameAccount ? owner : await createOwner(server);
    await createDog(recipient);
    await page.goto('/');
    await fillField(page, 'E-mail', owner.user.email);
    await fillField(page, 'Password', owner.password);
    await pressButton(page, 'Sign in');
    await pressButton(page, 'Your profile');
    await owner.call(accountEndpoints.requestMagicLink, { body: { email: recipient.user.email } });

    const linkPage = await context.newPage();
    await linkPage.goto(await waitForLink(smtpSink));
    const refusal = page.waitForResponse((response) => response.status() === 401);
    await pressButton(linkPage, 'Sign in');
    await expectText(linkPage, 'your other devices are signed out');
    await refusal;
    await pressButton(linkPage, "Not now, I'll use links");
    await expectText(linkPage, 'Biscuit');
    await linkPage.reload();
    await expectText(linkPage, 'Biscuit');
    await expectText(page, 'Biscuit');
  });
}

test('keeps the session of a link when the first tab is refused before it can read it', async ({
  page,
  context,
  owner,
  smtpSink,
}) => {
  await createDog(owner);
  await openApp(page, owner);
  await expectText(page, 'Biscuit');
  // Another tab's write reaches this tab's localStorage asynchronously, with the storage event.
  await page.evaluate(() => {
    const { getItem, setItem } = Storage.prototype;
    const staleSession = localStorage.getItem('roamwell.session');
    Storage.prototype.getItem = function (key) {
      return key === 'roamwell.session' ? staleSession : getItem.call(this, key);
    };
    Storage.prototype.setItem = function (key, value) {
      if (key === 'roamwell.session') Storage.prototype.getItem = getItem;
      setItem.call(this, key, value);
    };
  });
  await owner.call(accountEndpoints.requestMagicLink, { body: { email: owner.user.email } });

  const linkPage = await context.newPage();
  await linkPage.goto(await waitForLink(smtpSink));
  const recovery = page.waitForResponse(
    (response) =>
      response.url().endsWith('/me') &&
      !response.request().headers().authorization?.includes(owner.token) &&
      response.ok(),
  );
  await pressButton(linkPage, 'Sign in');
  await recovery;
  await expectText(page, 'Biscuit');
  await linkPage.goto('/');
  await expectText(linkPage, 'Biscuit');
});

test('invites someone who signs up from the link, and clears their browser on removal', async ({
  page,
  browser,
  server,
  owner,
  smtpSink,
}) => {
  const { dog } = await createPairedDog(server, owner);
  await createFence(owner);
  await createAlert(server, dog, { ...LOW_BATTERY, ts: '2025-01-01T00:00:00Z' });
  await owner.call(accountEndpoints.updateUser, { body: { mutedAlertKinds: ['lowBattery'] } });
  await openApp(page, owner, '/more');
  await pressButton(page, /^Household/);
  await expect(page.getByRole('radiogroup')).toHaveCount(0);
  await pressButton(page, 'Invite someone');
  await fillField(page, 'Their e-mail', 'new.member@roamwell.test');
  await pressButton(page, 'Send invite');
  await expectText(page, 'Invite sent to new.member@roamwell.test');
  await expectAccessibleScreen(page);
  await pressButton(page, 'Done');
  await expectText(page, 'Open invites');
  await expectAccessibleScreen(page);

  const memberPage = await browser.newPage();
  await memberPage.goto(await waitForLink(smtpSink));
  await expectText(memberPage, "You've been invited");
  await expectAccessibleScreen(memberPage);
  await pressButton(memberPage, 'Sign up');
  await fillField(memberPage, 'Your name', 'New Member');
  await fillField(memberPage, 'E-mail', 'new.member@roamwell.test');
  await fillField(memberPage, 'Password', 'correct horse');
  await pressButton(memberPage, 'Create account');
  await expect(memberPage.getByLabel('Invite code')).toHaveValue(/^\w{4}-\w{4}-\w{4}$/);
  await expectAccessibleScreen(memberPage);
  await pressButton(memberPage, 'Join household');
  await expectText(memberPage, 'Biscuit');
  await expect.poll(() => readStorage(memberPage)).toContain('battery is low');

  await pressButton(page, 'Remove New Member');
  await pressButton(page, 'Remove');
  await expectText(memberPage, 'Add your first dog');
  await expect
    .poll(() => readStorage(memberPage))
    .not.toMatch(new RegExp(`Biscuit|Yard|Test Owner|${dog.id}`));
  await memberPage.close();
});

test('keeps an invite through a sign-in by magic link', async ({ page, owner, smtpSink }) => {
  await createDog(owner);
  await createInvite(owner, 'sitter@roamwell.test');
  await page.goto(await waitForLink(smtpSink));
  await fillField(page, 'E-mail', 'sitter@roamwell.test');
  await pressButton(page, 'No password? E-mail me a link');
  await pressButton(page, 'Send link');

  await page.goto(await waitForLink(smtpSink, 2));
  await pressButton(page, 'Sign in');
  await pressButton(page, "Not now, I'll use links");
  await pressButton(page, 'Join household');
  await expectText(page, 'Biscuit');
});

test('joins by a typed code, switches households, revokes an invite and leaves', async ({
  page,
  server,
  owner,
}) => {
  const neighbor = await createOwner(server, { displayName: 'Test Neighbor' });
  await createDog(owner);
  await createDog(neighbor, { name: 'Pepper' });
  await createInvite(owner, 'sitter@roamwell.test');
  const { inviteCode } = await createInvite(neighbor);
  await openApp(page, owner, '/household');
  await pressButton(page, /^Join a household/);
  await fillField(page, 'Invite code', '0000-0000-0000');
  await pressButton(page, 'Join household');
  await expectText(page, "That code doesn't match an open invite");
  await fillField(page, 'Invite code', inviteCode.toLowerCase().replaceAll('-', ' '));
  await pressButton(page, 'Join household');
  await expectText(page, 'Pepper');

  await pressButton(page, 'Your profile');
  await page.getByRole('radio', { name: 'Your household' }).click();
  await expectText(page, 'Household owner');
  await expectAccessibleScreen(page);
  await pressButton(page, /^Household/);
  await pressButton(page, 'Revoke the invite to sitter@roamwell.test');
  await pressButton(page, 'Revoke');
  await expect(page.getByText('Open invites')).toBeHidden();
  await page.getByRole('radio', { name: "Test Neighbor's household" }).click();
  await expect(page.getByRole('button', { name: 'Invite someone' })).toBeHidden();
  await expectAccessibleScreen(page);
  await pressButton(page, 'Leave this household');
  await pressButton(page, 'Leave');
  await expectText(page, 'Invite someone');
  await expect(page.getByRole('radiogroup')).toHaveCount(0);
});

test('changes settings, sends a test alert with no dog, and deletes the account', async ({
  page,
  owner,
  smtpSink,
}) => {
  await openApp(page, owner, '/settings');
  await page.getByRole('radio', { name: 'Imperial' }).click();
  await page.getByRole('switch', { name: 'Low battery' }).click();
  await page.getByRole('switch', { name: 'Health reminders' }).click();
  await expectAccessibleScreen(page);
  await pressButton(page, /^Time zone/);
  await fillField(page, 'Search a city or country', 'brazil');
  await expectAccessibleScreen(page);
  await fillField(page, 'Search a city or country', ' são PAULO');
  await page.getByRole('radio', { name: 'Sao Paulo' }).click();
  await expect
    .poll(() => owner.call(accountEndpoints.getAccount))
    .toMatchObject({
      user: { units: 'imperial', mutedAlertKinds: ['lowBattery', 'health'] },
      households: [{ timeZone: 'America/Sao_Paulo' }],
    });

  await pressButton(page, 'Credits');
  await expectText(page, 'CC BY 4.0');
  await expectAccessibleScreen(page);
  await pressButton(page, 'Back');
  await pressButton(page, 'Send test alert');
  await expectText(page, 'Test alert from Roamwell');
  await expectAccessibleScreen(page);
  expect(await waitForLink(smtpSink)).toMatch(/\/alerts$/);

  await page.goto(`/dogs/${(await createDog(owner)).id}`);
  await expectText(page, '26.5 lb');
  await page.goto('/settings');
  await pressButton(page, 'Delete account');
  await fillField(page, 'Current password', owner.password);
  await expectAccessibleScreen(page);
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');
  await expectText(page, 'Create an account');
  expect((await owner.send(accountEndpoints.getAccount)).status).toBe(401);
  await expect.poll(() => readStorage(page)).toBe('[]');
});
