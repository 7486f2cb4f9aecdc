import type { Page } from '@playwright/test';

type SignedInAccount = { token: string; user: { id: string } };

/** Opens `path` with `account` signed in. The page's context must have `baseURL`. */
export async function openApp(
  page: Page,
  { token, user }: SignedInAccount,
  path = '/',
): Promise<void> {
  const session = JSON.stringify({
    state: { credentials: { token, userId: user.id } },
    version: 1,
  });
  await page.route(
    '/blank',
    (route) => route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
    { times: 1 },
  );
  await page.goto('/blank');
  await page.evaluate((value) => localStorage.setItem('roamwell.session', value), session);
  await page.goto(path);
}
