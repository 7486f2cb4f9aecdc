import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';

test('a date field opens the picker from its icon and from the keyboard, and takes a typed date', async ({
  page,
  owner,
}) => {
  await openApp(page, owner, '/dogs/new');
  const input = page.getByLabel('Birth date');
  const isPickerOpen = () => input.evaluate((element) => element.matches(':open'));

  await input.locator('..').locator('[aria-hidden=true]').click({ force: true });
  await expect.poll(isPickerOpen).toBe(true);
  await input.blur();
  await expect.poll(isPickerOpen).toBe(false);

  await input.pressSequentially('04302021');
  await expect(input).toHaveValue('2021-04-30');
  await input.press('Space');
  await expect.poll(isPickerOpen).toBe(true);
});
